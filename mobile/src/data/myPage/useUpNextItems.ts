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
function useUnappliedPostings(now: Date): PostingWithDeadline[] {
  const { userId } = useStudentSession();
  const openPostings = useBookmarkedPostings().filter(
    (posting): posting is PostingWithDeadline => posting.deadline !== null && isPostingOpen(posting, now),
  );
  const postings = sortBy(openPostings, ['deadline']).slice(0, MAX_DEADLINE_COUNT);
  const postingIds = postings.map(({ id }) => id);
  const applications = useLiveDocuments({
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
  }).data;
  if (applications === undefined) return [];
  return postings.filter(({ id }) => !applications.some(({ postingId }) => postingId === id));
}

export function useUpNextItems(): LiveQuery<UpNextItem[]> {
  const now = useNow();
  const postings = useUnappliedPostings(now);
  const queries = [useUpcomingMeetings(), useReservedEvents(), usePendingInterests()] as const;
  const [{ data: meetings }, { items: events }, { data: pendingOffers }] = queries;
  return {
    data:
      meetings &&
      events &&
      pendingOffers &&
      buildUpNextItems({ meetings, events, postings, pendingOffers }, now),
    error: queries.find(({ error }) => error)?.error,
    async refetch() {
      await Promise.all(queries.map(({ refetch }) => refetch()));
    },
  };
}
