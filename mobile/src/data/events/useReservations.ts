import {
  buildReservationId,
  type CompanyEvent,
  type EventReservation,
  eventReservationSchema,
} from '@engawa/core';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import type { PagedListState } from '../../components/PagedList';
import { useSession, useStudentSession } from '../auth/useSession';
import { useLiveDocument } from '../useLiveDocument';
import { useLiveDocuments, useLiveList } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { eventKeys } from './eventKeys';

/** The most values that an `in` filter takes, which is how their events are read. */
const MAX_RESERVATION_COUNT = 30;

/** The signed-in student's latest reservations. Listens to nothing for anyone else. */
export function useReservations(): LiveQuery<EventReservation[]> {
  const session = useSession();
  const studentId = session.status === 'student' ? session.userId : null;
  return useLiveDocuments({
    queryKey: eventKeys.reservations(studentId),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'eventReservations'),
        where('studentId', '==', studentId),
        orderBy('createdAt', 'desc'),
        limit(MAX_RESERVATION_COUNT),
      ),
    schema: eventReservationSchema,
    isEnabled: studentId !== null,
    isPersisted: true,
  });
}

/** `data` is null when the signed-in student has no seat at the event. */
export function useReservation(eventId: string): LiveQuery<EventReservation | null> {
  const reservationId = buildReservationId(eventId, useStudentSession().userId);
  return useLiveDocument({
    queryKey: eventKeys.reservation(reservationId),
    path: `eventReservations/${reservationId}`,
    schema: eventReservationSchema,
    isPersisted: true,
  });
}

/** In the order of reserving. Only the event's company may read them. */
export function useAttendees({ id, companyId }: CompanyEvent): PagedListState<EventReservation> {
  return useLiveList({
    queryKey: eventKeys.attendees(id),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'eventReservations'),
        where('companyId', '==', companyId),
        where('eventId', '==', id),
        orderBy('createdAt'),
      ),
    schema: eventReservationSchema,
  });
}
