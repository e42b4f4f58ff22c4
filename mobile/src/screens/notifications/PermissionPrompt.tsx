import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useNotificationPermission } from '../../data/notifications/useNotificationPermission';
import { useNotificationPrompt } from '../../data/notifications/useNotificationPrompt';

/** Offers the system's permission dialog, until the user has answered it. */
export function PermissionPrompt({ message }: { message: string }): ReactElement | null {
  const { t } = useTranslation();
  const promptForPermission = useNotificationPrompt();
  if (useNotificationPermission() !== 'undetermined') return null;
  return (
    <Notice
      tone="accent"
      icon="notifications-outline"
      message={message}
      action={{ label: t('notifications.turnOn'), onPress: promptForPermission }}
    />
  );
}
