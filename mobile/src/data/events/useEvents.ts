import { type CompanyEvent, companyEventSchema } from '@engawa/core';
import { collection, type Firestore, limit, orderBy, type Query, query, where } from 'firebase/firestore';
import type { PagedListState } from '../../components/PagedList';
import { useLiveDocument } from '../useLiveDocument';
import { useLiveDocuments, useLiveList } from '../useLiveList';
import { type LiveQuery, requireData } from '../useLiveQuery';
import { eventKeys } from './eventKeys';

function buildUpcomingQuery(firestore: Firestore, companyId: string | null): Query {
  return query(
    collection(firestore, 'events'),
    ...(companyId === null ? [] : [where('companyId', '==', companyId)]),
    where('isCancelled', '==', false),
    where('startsAt', '>', new Date()),
    orderBy('startsAt'),
  );
}

export function useCompanyEvent(eventId: string): LiveQuery<CompanyEvent> {
  return requireData(
    useLiveDocument({
      queryKey: eventKeys.detail(eventId),
      path: `events/${eventId}`,
      schema: companyEventSchema,
      isPersisted: true,
    }),
  );
}

/** Soonest first. A null `companyId` gives the events of every company. */
export function useUpcomingEvents(companyId: string | null): PagedListState<CompanyEvent> {
  return useLiveList({
    queryKey: eventKeys.upcoming(companyId),
    buildQuery: (firestore) => buildUpcomingQuery(firestore, companyId),
    schema: companyEventSchema,
    getStorageKeys: ({ companyLogoKey }) => [companyLogoKey],
    isPersisted: true,
  });
}

export function useNextEvents(companyId: string, eventCount: number): LiveQuery<CompanyEvent[]> {
  return useLiveDocuments({
    queryKey: eventKeys.next(companyId, eventCount),
    buildQuery: (firestore) => query(buildUpcomingQuery(firestore, companyId), limit(eventCount)),
    schema: companyEventSchema,
    isPersisted: true,
  });
}

/** Latest first, with past and cancelled events. */
export function useManagedEvents(companyId: string): PagedListState<CompanyEvent> {
  return useLiveList({
    queryKey: eventKeys.managed(companyId),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'events'),
        where('companyId', '==', companyId),
        orderBy('startsAt', 'desc'),
      ),
    schema: companyEventSchema,
    isPersisted: true,
  });
}
