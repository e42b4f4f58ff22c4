import { type CompanyEvent, companyEventSchema, getEndTime } from '@engawa/core';
import { subDays } from 'date-fns/subDays';
import { collection, orderBy, query, where } from 'firebase/firestore';
import type { PagedListState } from '../../components/PagedList';
import { useNow } from '../../hooks/useNow';
import { useStudentRelations } from '../students/useStudentRelations';
import { useLiveList } from '../useLiveList';
import { eventKeys } from './eventKeys';

/** The most values that an `in` filter takes. */
const MAX_RESERVATION_COUNT = 30;

/** The events that the signed-in student has a seat at and that have not ended, soonest first. */
export function useReservedEvents({
  includesCancelled = false,
  isEnabled = true,
} = {}): PagedListState<CompanyEvent> {
  const nowMs = useNow().getTime();
  const { data: relations, error, refetch } = useStudentRelations();
  const eventIds = relations?.reservedEventIds.slice(-MAX_RESERVATION_COUNT) ?? [];
  const list = useLiveList({
    queryKey: eventKeys.reserved(eventIds),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'events'),
        // `eventId` repeats the document's ID, which Firestore cannot filter together with a range.
        where('eventId', 'in', eventIds),
        // An event lasts at most a day.
        where('startsAt', '>', subDays(new Date(), 1)),
        orderBy('startsAt'),
      ),
    schema: companyEventSchema,
    getStorageKeys: ({ companyLogoKey }) => [companyLogoKey],
    isEnabled: isEnabled && eventIds.length > 0,
    isPersisted: true,
  });

  if (eventIds.length === 0) return { ...list, items: relations && [], error, refetch };
  const items = list.items?.filter(
    (event) =>
      getEndTime(event.startsAt, event.durationMinutes) > nowMs && (includesCancelled || !event.isCancelled),
  );
  return { ...list, items };
}
