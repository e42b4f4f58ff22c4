import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRecruiterSession } from '../../data/auth/useSession';
import { useManagedEvents } from '../../data/events/useEvents';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/rootParams';
import { EventCard } from './EventCard';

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
            <Text variant="label">
              {t('events.seatsTaken', { reservationCount: event.reservationCount, capacity: event.capacity })}
            </Text>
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
