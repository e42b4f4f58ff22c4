import { type Posting, postingSchema } from '@engawa/core';
import { useQueries } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';
import { useServices } from '../../services/useServices';
import { fetchDocument } from '../documents';
import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { searchKeys } from './searchKeys';
import { useBookmarkedIds } from './useBookmarks';

/** The bookmarked postings that have loaded and still exist, closed ones included. */
export function useBookmarkedPostings(): Posting[] {
  const { firestore } = useServices().backend;
  const postingIds = useBookmarkedIds('posting') ?? [];
  return useQueries({
    queries: postingIds.map((postingId) => ({
      queryKey: searchKeys.bookmarkedPosting(postingId),
      queryFn: () => fetchDocument(doc(firestore, `postings/${postingId}`), postingSchema),
      ...PERSISTED_QUERY_OPTIONS,
    })),
    combine: (results) => results.flatMap(({ data }) => data ?? []),
  });
}
