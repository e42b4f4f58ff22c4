import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useErrorMessage } from '../../i18n/useErrorMessage';

interface SectionErrorProps {
  error: unknown;
  onRetry: () => unknown;
}

/** The failure of one section, on a page whose other sections have loaded. */
export function SectionError({ error, onRetry }: SectionErrorProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Notice
      tone="neutral"
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
