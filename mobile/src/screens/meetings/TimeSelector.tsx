import { hasTimeClash, type Meeting } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { useUpcomingMeetings } from '../../data/meetings/useUpcomingMeetings';
import { useNotificationPrompt } from '../../data/notifications/useNotificationPrompt';
import { useCallable } from '../../data/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { requestConfirmation, showSuccess } from '../../stores/feedbackStore';
import { SPACING } from '../../theme/tokens';
import { TimeOption } from './TimeOption';

/** The student picks one of `times`, or answers that none fits. */
export function TimeSelector({ meeting, times }: { meeting: Meeting; times: number[] }): ReactElement {
  const { t } = useTranslation();
  const promptForNotifications = useNotificationPrompt();
  const isOnline = useIsOnline();
  const otherMeetings = (useUpcomingMeetings().data ?? []).filter(({ id }) => id !== meeting.id);
  const confirmAction = useCallable('confirmMeeting', {
    onSuccess: () => {
      showSuccess(t('meetings.confirmed'));
      promptForNotifications();
    },
  });
  const declineAction = useCallable('declineMeeting');
  const [tappedTime, setTappedTime] = useState<number>();
  // A time can be withdrawn while it is selected.
  const selectedTime = times.find((time) => time === tappedTime);

  async function confirmTime(startsAt: number): Promise<void> {
    const isConfirmed =
      !hasTimeClash(startsAt, meeting.durationMinutes, otherMeetings) ||
      (await requestConfirmation({
        title: t('meetings.clashConfirmation.title'),
        message: t('meetings.clashConfirmation.message'),
        confirmLabel: t('meetings.clashConfirmation.confirm'),
      }));
    if (isConfirmed) confirmAction.run({ meetingId: meeting.id, startsAt });
  }

  async function declineTimes(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('meetings.declineConfirmation.title'),
      message: t('meetings.declineConfirmation.message'),
      confirmLabel: t('meetings.declineConfirmation.confirm'),
    });
    if (isConfirmed) declineAction.run({ meetingId: meeting.id });
  }

  return (
    <>
      <Column role="radiogroup" aria-label={t('meetings.heading.pick')} gap="sm">
        {times.map((time) => (
          <TimeOption
            key={time}
            time={time}
            hasClash={hasTimeClash(time, meeting.durationMinutes, otherMeetings)}
            isSelected={time === selectedTime}
            onSelect={() => setTappedTime(time)}
          />
        ))}
      </Column>
      <Button
        size="medium"
        label={t('meetings.confirm')}
        isLoading={confirmAction.isPending}
        isDisabled={!isOnline || selectedTime === undefined || declineAction.isPending}
        onPress={() => selectedTime !== undefined && void confirmTime(selectedTime)}
      />
      <Button
        variant="text"
        label={t('meetings.decline')}
        isLoading={declineAction.isPending}
        isDisabled={!isOnline || confirmAction.isPending}
        onPress={() => void declineTimes()}
        style={styles.decline}
      />
    </>
  );
}

const styles = StyleSheet.create({ decline: { marginVertical: -SPACING.sm } });
