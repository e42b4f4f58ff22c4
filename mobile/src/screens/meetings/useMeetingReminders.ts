import { buildThreadId, buildThreadUrl } from '@engawa/core';
import { useMutation } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { isEqual } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpcomingMeetings } from '../../data/meetings/useUpcomingMeetings';
import { useNotificationPermission } from '../../data/notifications/useNotificationPermission';
import { useDateFormat } from '../../i18n/useDateFormat';
import type { Reminder } from '../../services/notifications/Notifier';
import { useServices } from '../../services/useServices';
import { useCalendarEntry } from './useCalendarEntry';

const REMINDER_LEAD_MS = 30 * millisecondsInMinute;
/** iOS keeps at most 64 scheduled notifications for an app. */
const MAX_REMINDER_COUNT = 50;

/** Keeps the device's reminders equal to the user's confirmed meetings. */
export function useMeetingReminders(): void {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { formatAs } = useDateFormat();
  const buildCalendarEntry = useCalendarEntry();
  const meetings = useUpcomingMeetings().data;
  const permission = useNotificationPermission();
  const { mutate: replaceReminders, variables: scheduledReminders } = useMutation({
    mutationFn: (reminders: Reminder[]) =>
      notifier.replaceReminders(reminders.filter(({ fireAt }) => fireAt > Date.now())),
    // One replacement at a time, so that an older list cannot finish last.
    scope: { id: 'meetingReminders' },
  });

  const reminders = meetings?.slice(0, MAX_REMINDER_COUNT).map((meeting) => ({
    id: meeting.id,
    title: buildCalendarEntry(meeting).title,
    body: t('meetings.reminder', { time: formatAs(meeting.startsAt, 'time'), location: meeting.location }),
    url: buildThreadUrl(buildThreadId(meeting.companyId, meeting.studentId)),
    fireAt: meeting.startsAt - REMINDER_LEAD_MS,
  }));

  useEffect(() => {
    if (reminders && permission === 'granted' && !isEqual(reminders, scheduledReminders))
      replaceReminders(reminders);
  });
}
