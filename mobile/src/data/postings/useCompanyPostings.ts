import { type Posting, postingSchema, type PostingStatus } from '@engawa/core';
import { collection, orderBy, query, where } from 'firebase/firestore';
import type { PagedListState } from '../../components/PagedList';
import { useLiveDocuments, useLiveList } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { postingKeys } from './postingKeys';

/** Every posting, drafts included, newest first. For the company's own recruiters. */
export function useCompanyPostings(companyId: string): LiveQuery<Posting[]> {
  return useLiveDocuments({
    queryKey: postingKeys.byCompany(companyId),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'postings'),
        where('companyId', '==', companyId),
        orderBy('createdAt', 'desc'),
      ),
    schema: postingSchema,
    isPersisted: true,
  });
}

export function usePostingsByStatus(companyId: string, status: PostingStatus): PagedListState<Posting> {
  return useLiveList({
    queryKey: postingKeys.byStatus(companyId, status),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'postings'),
        where('companyId', '==', companyId),
        where('status', '==', status),
        orderBy('createdAt', 'desc'),
      ),
    schema: postingSchema,
    isPersisted: true,
  });
}
