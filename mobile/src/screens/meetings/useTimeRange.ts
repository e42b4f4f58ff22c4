import { getEndTime } from '@engawa/core';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../i18n/useDateFormat';

/** Such as "18:00–19:30", in the device's time zone. */
export function useTimeRange({
  startsAt,
  durationMinutes,
}: {
  startsAt: number;
  durationMinutes: number;
}): string {
  const { t } = useTranslation();
  const { formatAs } = useDateFormat();
  return t('meetings.timeRange', {
    start: formatAs(startsAt, 'time'),
    end: formatAs(getEndTime(startsAt, durationMinutes), 'time'),
  });
}
