import { buildReservationId, type EventReservation, eventReservationSchema } from '@engawa/core';
import { collection, orderBy, query, where } from 'firebase/firestore';
import type { PagedListState } from '../../components/PagedList';
import { useStudentSession } from '../auth/useSession';
import { useLiveDocument } from '../useLiveDocument';
import { useLiveList } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { eventKeys } from './eventKeys';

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

/** In the order of reserving. Empty for another company's event. */
export function useAttendees(eventId: string, companyId: string): PagedListState<EventReservation> {
  return useLiveList({
    queryKey: eventKeys.attendees(eventId),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'eventReservations'),
        where('companyId', '==', companyId),
        where('eventId', '==', eventId),
        orderBy('createdAt'),
      ),
    schema: eventReservationSchema,
  });
}
