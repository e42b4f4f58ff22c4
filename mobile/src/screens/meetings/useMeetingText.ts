import type { Meeting, MeetingEvent } from '@engawa/core';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../i18n/useDateFormat';

interface MeetingText {
  /** "Casual chat · Online · 20 min" */
  describeMeeting: (meeting: Meeting) => string;
  describeEvent: (event: MeetingEvent) => string;
}

export function useMeetingText(): MeetingText {
  const { t } = useTranslation();
  const { formatAs } = useDateFormat();
  return {
    describeMeeting: ({ kind, isOnline, durationMinutes }) =>
      [
        t(`meetings.kind.${kind}`),
        t(isOnline ? 'meetings.online' : 'meetings.inPerson'),
        t('meetings.duration', { minutes: durationMinutes }),
      ].join(' · '),
    describeEvent: ({ status, proposedTimeCount, startsAt }) =>
      t(`meetings.event.${status}`, {
        count: proposedTimeCount,
        time: startsAt === null ? '' : formatAs(startsAt, 'dateTime'),
      }),
  };
}
