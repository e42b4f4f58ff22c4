import { getInterestStatus, type Interest } from '@engawa/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../i18n/useDateFormat';

/** When the interest was sent, and the time left while it is pending. */
export function useInterestDateLabel(interest: Interest, now: Date): string {
  const { t } = useTranslation();
  const sentDate = useDateFormat().formatRelativeDay(interest.createdAt);
  if (getInterestStatus(interest, now) !== 'pending') return sentDate;
  const dayCount = differenceInCalendarDays(interest.expiresAt, now);
  return `${sentDate} · ${dayCount === 0 ? t('interests.expiresToday') : t('interests.expiresIn', { count: dayCount })}`;
}
