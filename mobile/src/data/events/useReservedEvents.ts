import { type CompanyEvent, companyEventSchema, getEndTime } from '@engawa/core';
import { sortBy } from 'es-toolkit';
import { collection, documentId, query, where } from 'firebase/firestore';
import { useNow } from '../../hooks/useNow';
import { useLiveDocuments } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { eventKeys } from './eventKeys';
import { useReservations } from './useReservations';

/** The events that the signed-in student has a seat at and that have not ended, soonest first. */
export function useReservedEvents({ includesCancelled = false, isEnabled = true } = {}): LiveQuery<
  CompanyEvent[]
> {
  const nowMs = useNow().getTime();
  const reservations = useReservations();
  const eventIds = reservations.data?.map(({ eventId }) => eventId) ?? [];
  const events = useLiveDocuments({
    queryKey: eventKeys.reserved(eventIds),
    buildQuery: (firestore) => query(collection(firestore, 'events'), where(documentId(), 'in', eventIds)),
    schema: companyEventSchema,
    isEnabled: isEnabled && eventIds.length > 0,
    isPersisted: true,
  });

  if (eventIds.length === 0) return { ...reservations, data: reservations.data && [] };
  const listedEvents = events.data?.filter(
    (event) =>
      getEndTime(event.startsAt, event.durationMinutes) > nowMs && (includesCancelled || !event.isCancelled),
  );
  return { ...events, data: listedEvents && sortBy(listedEvents, ['startsAt']) };
}
