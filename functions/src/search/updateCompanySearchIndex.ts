import {
  buildCompanySearchEntry,
  buildCompanySearchKeys,
  type CompanySearchEntry,
  companySchema,
  postingSchema,
} from '@engawa/core';
import { findDocument, listDocuments } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';

/** The stored fields of `companySearchIndex/{companyId}`. */
export function buildCompanyIndexFields(entry: CompanySearchEntry): Record<string, unknown> {
  const { id, createdAt, ...cardFields } = entry;
  return {
    ...cardFields,
    createdAt: new Date(createdAt),
    searchKeys: buildCompanySearchKeys(entry),
    earliestDeadline: entry.postings.flatMap((posting) => posting.deadline ?? []).sort()[0] ?? null,
  };
}

/** Recomputes from the source in a transaction, because triggers run at least once and in any order. */
export async function updateCompanySearchIndex(
  context: Pick<ServerContext, 'firestore' | 'getNow'>,
  companyId: string,
): Promise<void> {
  const { firestore } = context;
  const indexReference = firestore.doc(`companySearchIndex/${companyId}`);
  const postingQuery = firestore
    .collection('postings')
    .where('companyId', '==', companyId)
    .where('status', '==', 'open');
  await firestore.runTransaction(async (transaction) => {
    const company = await findDocument(firestore.doc(`companies/${companyId}`), companySchema, transaction);
    if (company?.status !== 'active') {
      transaction.delete(indexReference);
      return;
    }
    const postings = await listDocuments(postingQuery, postingSchema, transaction);
    const entry = buildCompanySearchEntry(company, postings, context.getNow());
    transaction.set(indexReference, buildCompanyIndexFields(entry));
  });
}
