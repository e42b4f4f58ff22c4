import { type CompanyEvent, getEndTime } from '@engawa/core';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../i18n/useDateFormat';

/** Such as "18:00–19:30", in the device's time zone. */
export function useEventTime({ startsAt, durationMinutes }: CompanyEvent): string {
  const { t } = useTranslation();
  const { formatAs } = useDateFormat();
  return t('events.timeRange', {
    start: formatAs(startsAt, 'time'),
    end: formatAs(getEndTime(startsAt, durationMinutes), 'time'),
  });
}
