import { type CompanyEvent, companyEventSchema, getEndTime } from '@engawa/core';
import { sortBy } from 'es-toolkit';
import { collection, documentId, query, where } from 'firebase/firestore';
import { useNow } from '../../hooks/useNow';
import { useStudentRelations } from '../students/useStudentRelations';
import { useLiveDocuments } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { eventKeys } from './eventKeys';

/** The most values that an `in` filter takes. */
const MAX_RESERVATION_COUNT = 30;

/** The events that the signed-in student has a seat at and that have not ended, soonest first. */
export function useReservedEvents({ includesCancelled = false, isEnabled = true } = {}): LiveQuery<
  CompanyEvent[]
> {
  const nowMs = useNow().getTime();
  const relations = useStudentRelations();
  const eventIds = relations.data?.reservedEventIds.slice(-MAX_RESERVATION_COUNT) ?? [];
  const events = useLiveDocuments({
    queryKey: eventKeys.reserved(eventIds),
    buildQuery: (firestore) => query(collection(firestore, 'events'), where(documentId(), 'in', eventIds)),
    schema: companyEventSchema,
    isEnabled: isEnabled && eventIds.length > 0,
    isPersisted: true,
  });

  if (eventIds.length === 0) return { ...relations, data: relations.data && [] };
  const listedEvents = events.data?.filter(
    (event) =>
      getEndTime(event.startsAt, event.durationMinutes) > nowMs && (includesCancelled || !event.isCancelled),
  );
  return { ...events, data: listedEvents && sortBy(listedEvents, ['startsAt']) };
}
