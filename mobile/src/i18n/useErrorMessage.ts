import { DomainError, getErrorReason } from '@engawa/core';
import { minutesInHour } from 'date-fns/constants';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

const MAX_DISPLAYED_MINUTES = 90;

/** Returns a function that gives the text to show for any thrown value. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const reason = getErrorReason(error);
      const details = error instanceof DomainError ? error.details : {};
      const { minutes = 0 } = details;
      return reason === 'rate_limited' && minutes > MAX_DISPLAYED_MINUTES
        ? t('errors.rate_limited_hours', { hours: Math.ceil(minutes / minutesInHour) })
        : t(`errors.${reason}`, details);
    },
    [t],
  );
}
