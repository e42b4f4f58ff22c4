import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { isRetryableError } from '../../data/useAction';
import { useErrorMessage } from '../../i18n/useErrorMessage';

/** The failure of an action with `showsErrorInline`, with Retry where trying again can help. */
export function ActionError({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  if (!isRetryableError(error)) return <FieldError message={getErrorMessage(error)} />;
  return (
    <Notice
      tone="warning"
      icon="hourglass-outline"
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
