import type { ConfirmedMeeting } from '@engawa/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarEntry } from '../../services/meetings/Calendar';
import { useCounterpartName } from '../chat/useCounterpartName';

/** Returns a function that describes a meeting for the phone's calendar and for its reminder. */
export function useCalendarEntry(): (meeting: ConfirmedMeeting) => CalendarEntry {
  const { t } = useTranslation();
  const getCounterpartName = useCounterpartName();
  return useCallback(
    (meeting) => ({
      title: t('meetings.calendarTitle', {
        kind: t(`meetings.kind.${meeting.kind}`),
        name: getCounterpartName(meeting),
      }),
      startsAt: meeting.startsAt,
      durationMinutes: meeting.durationMinutes,
      location: meeting.location,
    }),
    [getCounterpartName, t],
  );
}
