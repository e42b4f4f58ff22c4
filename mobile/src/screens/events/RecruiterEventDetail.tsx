import { type CompanyEvent, type EventReservation, isEventUpcoming } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListRow } from '../../components/ListRow';
import { PagedList, type PagedListState } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useCallable } from '../../data/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { requestConfirmation, showSuccess } from '../../stores/feedbackStore';
import { EventOverview } from './EventOverview';

function EventActions({ event }: { event: CompanyEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const cancelEvent = useCallable('cancelEvent', { onSuccess: () => showSuccess(t('events.cancel.done')) });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('events.cancel.title'),
      message: t('events.cancel.message'),
      confirmLabel: t('events.cancel.confirm'),
      cancelLabel: t('events.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancelEvent.run({ eventId: event.id });
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('events.cancel.action')}
        isLoading={cancelEvent.isPending}
        isDisabled={!isOnline}
        onPress={() => void confirmCancellation()}
      />
      <Button
        label={t('common.edit')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('EditEvent', { eventId: event.id })}
      />
    </ButtonRow>
  );
}

interface RecruiterEventDetailProps {
  event: CompanyEvent;
  attendees: PagedListState<EventReservation>;
}

/** For a recruiter of the event's own company. */
export function RecruiterEventDetail({ event, attendees }: RecruiterEventDetailProps): ReactElement {
  const { t } = useTranslation();
  const isUpcoming = isEventUpcoming(event, useNow().getTime());
  return (
    <Screen
      title={t('events.detailTitle')}
      isScrollable={false}
      footer={isUpcoming && <EventActions event={event} />}
    >
      <PagedList
        list={attendees}
        header={
          <>
            <EventOverview event={event} isLinkShown />
            <Section title={t('events.attendees.title')} />
          </>
        }
        keyExtractor={(reservation) => reservation.id}
        renderItem={({ studentName, studentSchool }) => (
          <ListRow
            leading={<Avatar name={studentName} size={40} />}
            title={studentName}
            subtitle={studentSchool}
          />
        )}
        gap={0}
        skeleton="row"
        empty={<Text color="muted">{t('events.attendees.empty')}</Text>}
      />
    </Screen>
  );
}
