import { type Posting, postingSchema } from '@engawa/core';
import { useQueries } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/useServices';
import { fetchDocument } from '../documents';
import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { searchKeys } from './searchKeys';
import { useBookmarkedIds } from './useBookmarks';

/** `postings` are those that have loaded and still exist, closed ones included. */
export function useBookmarkedPostings(): { postings: Posting[]; isLoading: boolean } {
  const { firestore } = useServices().backend;
  const postingIds = useBookmarkedIds('posting');
  const isOnline = useIsOnline();
  return useQueries({
    queries: (postingIds ?? []).map((postingId) => ({
      queryKey: searchKeys.bookmarkedPosting(postingId),
      queryFn: () => fetchDocument(doc(firestore, `postings/${postingId}`), postingSchema),
      ...PERSISTED_QUERY_OPTIONS,
    })),
    combine: (results) => ({
      postings: results.flatMap(({ data }) => data ?? []),
      isLoading: isOnline && (postingIds === undefined || results.some(({ isPending }) => isPending)),
    }),
  });
}
