import { type Posting, postingSchema, type PostingStatus } from '@engawa/core';
import { collection, type Firestore, limit, orderBy, query, type Query, where } from 'firebase/firestore';
import type { PagedListState } from '../../components/PagedList';
import { useLiveDocuments, useLiveList } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { postingKeys } from './postingKeys';

function buildPublishedPostingQuery(firestore: Firestore, companyId: string): Query {
  return query(
    collection(firestore, 'postings'),
    where('companyId', '==', companyId),
    where('status', 'in', ['open', 'closed']),
    orderBy('createdAt', 'desc'),
  );
}

/** Every open and closed posting, newest first. It costs one read each, so no first page uses it. */
export function usePublishedPostings(companyId: string): LiveQuery<Posting[]> {
  return useLiveDocuments({
    queryKey: postingKeys.published(companyId),
    buildQuery: (firestore) => buildPublishedPostingQuery(firestore, companyId),
    schema: postingSchema,
    isPersisted: true,
  });
}

/** `data` is null until the company publishes a posting. */
export function useNewestPublishedPosting(companyId: string): LiveQuery<Posting | null> {
  const postingsQuery = useLiveDocuments({
    queryKey: postingKeys.newestPublished(companyId),
    buildQuery: (firestore) => query(buildPublishedPostingQuery(firestore, companyId), limit(1)),
    schema: postingSchema,
    isPersisted: true,
  });
  return { ...postingsQuery, data: postingsQuery.data && (postingsQuery.data[0] ?? null) };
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
