import { getJapanDate } from '@engawa/core';
import { chunk } from 'es-toolkit/array';
import type { ServerContext } from '../runtime/ServerContext';
import { updateCompanySearchIndex } from './updateCompanySearchIndex';

const CONCURRENT_UPDATE_COUNT = 20;

/** The app rechecks deadlines, so this only keeps searches from reading companies that no longer match. */
export async function pruneExpiredPostings(context: ServerContext): Promise<void> {
  const staleEntries = await context.firestore
    .collection('companySearchIndex')
    .where('earliestDeadline', '<', getJapanDate(context.getNow()))
    .select()
    .get();
  for (const entries of chunk(staleEntries.docs, CONCURRENT_UPDATE_COUNT)) {
    await Promise.all(entries.map((entry) => updateCompanySearchIndex(context, entry.id)));
  }
}
