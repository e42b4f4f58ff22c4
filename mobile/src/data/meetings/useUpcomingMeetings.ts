import { type ConfirmedMeeting, isConfirmedMeeting, type Meeting, meetingSchema } from '@engawa/core';
import { startOfDay } from 'date-fns/startOfDay';
import { sortBy } from 'es-toolkit';
import {
  collection,
  type Firestore,
  orderBy,
  query,
  type Query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';
import { useMemo } from 'react';
import type { PagedListState } from '../../components/PagedList';
import { useNow } from '../../hooks/useNow';
import { useMemberSession } from '../auth/useSession';
import { buildPartyFilter } from '../chat/buildPartyFilter';
import { useLiveDocuments, useLiveList } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { meetingKeys } from './meetingKeys';

function buildUpcomingQuery(firestore: Firestore, partyFilters: QueryConstraint[]): Query {
  return query(
    collection(firestore, 'meetings'),
    ...partyFilters,
    where('status', '==', 'confirmed'),
    // The bound holds for a day, so that the SDK serves every listener of this query with one set of reads.
    where('endsAt', '>', startOfDay(new Date())),
    orderBy('endsAt'),
  );
}

function useUnfinishedMeetings(meetings: Meeting[] | undefined): ConfirmedMeeting[] | undefined {
  const nowMs = useNow().getTime();
  return useMemo(
    () =>
      meetings &&
      sortBy(meetings.filter(isConfirmedMeeting), ['startsAt']).filter(({ endsAt }) => endsAt > nowMs),
    [meetings, nowMs],
  );
}

/** The confirmed meetings that the user attends, soonest first. A recruiter attends those they proposed. */
export function useUpcomingMeetings(): LiveQuery<ConfirmedMeeting[]> {
  const session = useMemberSession();
  const attendeeFilters =
    session.status === 'recruiter'
      ? [where('companyId', '==', session.companyId), where('recruiterId', '==', session.userId)]
      : [buildPartyFilter(session)];
  const meetings = useLiveDocuments({
    queryKey: meetingKeys.upcoming('own'),
    buildQuery: (firestore) => buildUpcomingQuery(firestore, attendeeFilters),
    schema: meetingSchema,
    isPersisted: true,
  });
  return { ...meetings, data: useUnfinishedMeetings(meetings.data) };
}

/** The confirmed meetings of the student, or of the recruiter's whole company, soonest first. */
export function useMeetingList(): PagedListState<ConfirmedMeeting> {
  const session = useMemberSession();
  const list = useLiveList({
    queryKey: meetingKeys.upcoming('party'),
    buildQuery: (firestore) => buildUpcomingQuery(firestore, [buildPartyFilter(session)]),
    schema: meetingSchema,
    isPersisted: true,
  });
  return { ...list, items: useUnfinishedMeetings(list.items) };
}
