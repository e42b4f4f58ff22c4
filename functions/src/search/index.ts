import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { createCallable } from '../runtime/createCallable';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { listBookmarks } from './listBookmarks';
import { pruneExpiredPostings } from './pruneExpiredPostings';
import { updateCompanySearchIndex } from './updateCompanySearchIndex';

export function createSearchFunctions(context: ServerContext): FunctionTable {
  return {
    listBookmarks: createCallable(context, 'listBookmarks', listBookmarks),
    indexCompany: onDocumentWritten({ document: 'companies/{companyId}', retry: true }, ({ params }) =>
      updateCompanySearchIndex(context, params.companyId),
    ),
    indexPosting: onDocumentWritten({ document: 'postings/{postingId}', retry: true }, async ({ data }) => {
      const openVersion = [data?.before, data?.after].find((version) => version?.get('status') === 'open');
      if (openVersion) await updateCompanySearchIndex(context, String(openVersion.get('companyId')));
    }),
    pruneExpiredPostings: onSchedule(
      { schedule: 'every day 00:05', timeZone: 'Asia/Tokyo', timeoutSeconds: 540 },
      () => pruneExpiredPostings(context),
    ),
  };
}
