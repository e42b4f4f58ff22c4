import { type Posting, postingSchema } from '@engawa/core';
import { useQueries } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';
import { useServices } from '../../services/useServices';
import { fetchDocument } from '../documents';
import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { searchKeys } from './searchKeys';
import { useBookmarks } from './useBookmarks';

/** The bookmarked postings that have loaded and still exist, closed ones included. */
export function useBookmarkedPostings(): Posting[] {
  const { firestore } = useServices().backend;
  const bookmarks = useBookmarks().data ?? [];
  return useQueries({
    queries: bookmarks
      .filter(({ kind }) => kind === 'posting')
      .map(({ targetId }) => ({
        queryKey: searchKeys.bookmarkedPosting(targetId),
        queryFn: () => fetchDocument(doc(firestore, `postings/${targetId}`), postingSchema),
        ...PERSISTED_QUERY_OPTIONS,
      })),
    combine: (results) => results.flatMap(({ data }) => data ?? []),
  });
}
