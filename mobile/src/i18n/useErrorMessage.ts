import { DomainError, getErrorReason } from '@engawa/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives the text to show for any thrown value. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => t(`errors.${getErrorReason(error)}`, error instanceof DomainError ? error.details : {}),
    [t],
  );
}
