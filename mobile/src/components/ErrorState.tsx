import { getErrorReason } from '@engawa/core';
import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  // Undefined inside a Sheet, where useNavigation would throw.
  const navigation = use(NavigationContext);
  const title = useErrorMessage()(error);
  const reason = getErrorReason(error);

  if (reason === 'not_found' || reason === 'forbidden') {
    const backAction = navigation?.canGoBack()
      ? { label: t('common.goBack'), onPress: () => navigation.goBack() }
      : undefined;
    return (
      <EmptyState
        tone="neutral"
        icon={reason === 'forbidden' ? 'lock-closed' : 'help'}
        title={title}
        action={backAction}
      />
    );
  }

  const retryAction = { label: t('common.retry'), icon: 'refresh', onPress: onRetry } as const;
  if (reason === 'unavailable') {
    return (
      <EmptyState
        tone="warning"
        icon="hourglass"
        title={title}
        message={t('common.nothingLost')}
        action={retryAction}
      />
    );
  }
  if (reason === 'offline') {
    return <EmptyState tone="neutral" icon="cloud-offline" title={title} action={retryAction} />;
  }
  return <EmptyState tone="danger" icon="alert" title={title} action={retryAction} />;
}
