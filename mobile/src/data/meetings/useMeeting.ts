import { type Meeting, meetingSchema, parseThreadId } from '@engawa/core';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { useLiveDocument } from '../useLiveDocument';
import { useLiveDocuments } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { meetingKeys } from './meetingKeys';

/** As many cards as fill a screen. */
const RECENT_MEETING_COUNT = 3;

/** Needs only `threadId`, so that a chat can read its meetings in the same round trip as its messages. */
export function useRecentMeetings(threadId: string): LiveQuery<Meeting[]> {
  const { companyId, studentId } = parseThreadId(threadId);
  return useLiveDocuments({
    queryKey: meetingKeys.recent(threadId),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'meetings'),
        where('companyId', '==', companyId),
        where('studentId', '==', studentId),
        orderBy('createdAt', 'desc'),
        limit(RECENT_MEETING_COUNT),
      ),
    schema: meetingSchema,
    isPersisted: true,
  });
}

/** Reads the meeting's own document only when it is older than the thread's recent ones. */
export function useMeeting(threadId: string, meetingId: string): LiveQuery<Meeting | null> {
  const recentQuery = useRecentMeetings(threadId);
  const recentMeeting = recentQuery.data?.find(({ id }) => id === meetingId);
  const isOlder = recentQuery.data !== undefined && recentMeeting === undefined;
  const olderQuery = useLiveDocument({
    queryKey: meetingKeys.meeting(meetingId),
    path: `meetings/${meetingId}`,
    schema: meetingSchema,
    isEnabled: isOlder,
    isPersisted: true,
  });
  return isOlder ? olderQuery : { ...recentQuery, data: recentMeeting };
}
