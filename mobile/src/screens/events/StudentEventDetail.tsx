import { type CompanyEvent, getEventStatus, isEventUpcoming } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { FooterNote } from '../../components/FooterNote';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useEventLocation } from '../../data/events/useEventLocation';
import { useReservation } from '../../data/events/useReservations';
import { useNotificationPrompt } from '../../data/notifications/useNotificationPrompt';
import { useCallable } from '../../data/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { requestConfirmation, showSuccess } from '../../stores/feedbackStore';
import { AddToCalendarButton } from '../meetings/AddToCalendarButton';
import { EventOverview } from './EventOverview';

function ReserveButton({ event }: { event: CompanyEvent }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const status = getEventStatus(event, useNow().getTime());
  const promptForNotifications = useNotificationPrompt();
  const reserveSeat = useCallable('reserveEvent', {
    onSuccess: () => {
      showSuccess(t('events.reserve.done'));
      promptForNotifications();
    },
  });
  return (
    <Column gap="sm">
      {status === 'open' && (
        <FooterNote message={t(isOnline ? 'events.reserve.disclosure' : 'events.reserve.offline')} />
      )}
      <Button
        label={status === 'open' ? t('events.reserve.action') : t(`events.status.${status}`)}
        isLoading={reserveSeat.isPending}
        isDisabled={status !== 'open' || !isOnline}
        onPress={() => reserveSeat.run({ eventId: event.id })}
      />
    </Column>
  );
}

function ReservationActions({ event }: { event: CompanyEvent }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const location = useEventLocation(event).data;
  const cancelReservation = useCallable('cancelEventReservation', {
    onSuccess: () => showSuccess(t('events.cancelReservation.done')),
  });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('events.cancelReservation.title'),
      message: t('events.cancelReservation.message'),
      confirmLabel: t('events.cancelReservation.confirm'),
      cancelLabel: t('events.cancelReservation.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancelReservation.run({ eventId: event.id });
  }

  return (
    <Column gap="xs">
      {location !== undefined && <AddToCalendarButton entry={{ ...event, location }} />}
      <Button
        variant="text"
        label={t('events.cancelReservation.action')}
        isLoading={cancelReservation.isPending}
        isDisabled={!isOnline}
        onPress={() => void confirmCancellation()}
      />
    </Column>
  );
}

export function StudentEventDetail({ event }: { event: CompanyEvent }): ReactElement {
  const { t } = useTranslation();
  const reservationQuery = useReservation(event.id);
  const isUpcoming = isEventUpcoming(event, useNow().getTime());
  const footer = reservationQuery.data ? (
    isUpcoming && <ReservationActions event={event} />
  ) : (
    <ReserveButton event={event} />
  );
  return (
    <Screen title={t('events.detailTitle')} footer={reservationQuery.data !== undefined && footer}>
      <QueryView query={reservationQuery} skeleton="detail">
        {(reservation) => (
          <EventOverview
            event={event}
            isReserved={reservation !== null}
            isLinkShown={reservation !== null && !event.isCancelled}
          />
        )}
      </QueryView>
    </Screen>
  );
}
