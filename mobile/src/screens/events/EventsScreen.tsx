import type { CompanyEvent } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList, type PagedListState } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSession } from '../../data/auth/useSession';
import { useUpcomingEvents } from '../../data/events/useEvents';
import { useReservedEvents } from '../../data/events/useReservedEvents';
import { useStudentRelations } from '../../data/students/useStudentRelations';
import type { ScreenProps } from '../../navigation/rootParams';
import { EventCard } from './EventCard';
import { EventHost } from './EventHost';

const SEGMENTS = ['upcoming', 'reserved'] as const;
type Segment = (typeof SEGMENTS)[number];

export function EventsScreen({ route, navigation }: ScreenProps<'Events'>): ReactElement {
  const { t } = useTranslation();
  const companyId = route.params?.companyId ?? null;
  const isStudent = useSession().status === 'student';
  const [segment, setSegment] = useState<Segment>('upcoming');
  const upcomingList = useUpcomingEvents(companyId);
  const relations = useStudentRelations().data;
  const reservedList = useReservedEvents({ includesCancelled: true, isEnabled: segment === 'reserved' });

  const lists: Record<Segment, PagedListState<CompanyEvent>> = {
    upcoming: {
      ...upcomingList,
      items: upcomingList.items?.filter((event) => !relations?.blockedCompanyIds.includes(event.companyId)),
    },
    reserved: reservedList,
  };
  const emptyActions: Record<Segment, () => void> = {
    upcoming: () => navigation.goBack(),
    reserved: () => setSegment('upcoming'),
  };
  const segments = (
    <SegmentedControl
      options={SEGMENTS.map((value) => ({ value, label: t(`events.segment.${value}`) }))}
      value={segment}
      onChange={setSegment}
    />
  );

  return (
    <Screen title={t('events.title')} isScrollable={false}>
      <PagedList
        list={lists[segment]}
        header={isStudent && companyId === null ? segments : undefined}
        keyExtractor={(event) => event.id}
        renderItem={(event) => (
          <EventCard event={event} isReserved={relations?.reservedEventIds.includes(event.id)}>
            <EventHost event={event} logoSize={20} />
          </EventCard>
        )}
        skeleton="card"
        empty={
          <EmptyState
            icon="calendar"
            title={t(`events.empty.${segment}.title`)}
            message={t(`events.empty.${segment}.message`)}
            action={{ label: t(`events.empty.${segment}.action`), onPress: emptyActions[segment] }}
          />
        }
      />
    </Screen>
  );
}
