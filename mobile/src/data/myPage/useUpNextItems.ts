import {
  applicationSchema,
  buildUpNextItems,
  isPostingOpen,
  type PostingWithDeadline,
  type UpNextItem,
} from '@engawa/core';
import { sortBy } from 'es-toolkit/array';
import { collection, query, where } from 'firebase/firestore';
import { useNow } from '../../hooks/useNow';
import { useStudentSession } from '../auth/useSession';
import { useReservedEvents } from '../events/useReservedEvents';
import { usePendingInterests } from '../interests/usePendingInterests';
import { useUpcomingMeetings } from '../meetings/useUpcomingMeetings';
import { useBookmarkedPostings } from '../search/useBookmarkedPostings';
import { useLiveDocuments } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { myPageKeys } from './myPageKeys';

/** The most values that Firestore takes in an `in` filter. */
const MAX_DEADLINE_COUNT = 30;

/** The open bookmarked postings with the nearest deadlines, less those that the student has applied to. */
function useUnappliedPostings(now: Date): { postings: PostingWithDeadline[]; isLoading: boolean } {
  const { userId } = useStudentSession();
  const bookmarks = useBookmarkedPostings();
  const openPostings = bookmarks.postings.filter(
    (posting): posting is PostingWithDeadline => posting.deadline !== null && isPostingOpen(posting, now),
  );
  const postings = sortBy(openPostings, ['deadline']).slice(0, MAX_DEADLINE_COUNT);
  const postingIds = postings.map(({ id }) => id);
  const { data: applications, error } = useLiveDocuments({
    queryKey: myPageKeys.applications(postingIds),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'applications'),
        where('studentId', '==', userId),
        where('postingId', 'in', postingIds),
      ),
    schema: applicationSchema.pick({ postingId: true }),
    isEnabled: postingIds.length > 0,
    isPersisted: true,
  });
  if (applications === undefined) {
    return { postings: [], isLoading: bookmarks.isLoading || (postingIds.length > 0 && !error) };
  }
  return {
    postings: postings.filter(({ id }) => !applications.some(({ postingId }) => postingId === id)),
    isLoading: bookmarks.isLoading,
  };
}

export function useUpNextItems(): LiveQuery<UpNextItem[]> {
  const now = useNow();
  const { postings, isLoading } = useUnappliedPostings(now);
  const queries = [useUpcomingMeetings(), useReservedEvents(), usePendingInterests()] as const;
  const [{ data: meetings }, { items: events }, { data: pendingOffers }] = queries;
  const items =
    meetings &&
    events &&
    pendingOffers &&
    buildUpNextItems({ meetings, events, postings, pendingOffers }, now);
  return {
    // Deadlines take more round trips than the rest. Other items do not wait for them, but an empty list does.
    data: items?.length === 0 && isLoading ? undefined : items,
    error: queries.find(({ error }) => error)?.error,
    async refetch() {
      await Promise.all(queries.map(({ refetch }) => refetch()));
    },
  };
}
