import type { CompanyEvent } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRecruiterSession } from '../../data/auth/useSession';
import { useManagedEvents } from '../../data/events/useEvents';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/rootParams';
import { EventCard } from './EventCard';

function ReservationProgress({
  event: { reservationCount, capacity },
}: {
  event: CompanyEvent;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('events.seatsTaken', { reservationCount, capacity });
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {/* Hidden from screen readers, which get the same numbers from the text. */}
      <Column aria-hidden>
        <ProgressBar progress={reservationCount / capacity} label={label} />
      </Column>
    </Column>
  );
}

export function ManageEventsScreen({ navigation }: ScreenProps<'ManageEvents'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const events = useManagedEvents(useRecruiterSession().companyId);
  return (
    <Screen
      title={t('events.title')}
      isScrollable={false}
      footer={
        <Button
          icon="add"
          label={t('events.form.newTitle')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('NewEvent')}
        />
      }
    >
      <PagedList
        list={events}
        keyExtractor={(event) => event.id}
        renderItem={(event) => (
          <EventCard event={event}>
            <ReservationProgress event={event} />
          </EventCard>
        )}
        skeleton="card"
        empty={
          <EmptyState
            icon="calendar"
            title={t('events.empty.managed.title')}
            message={t('events.empty.managed.message')}
          />
        }
      />
    </Screen>
  );
}
