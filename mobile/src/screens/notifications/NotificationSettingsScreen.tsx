import type { NotificationKind, Role } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ListGroup } from '../../components/ListGroup';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMemberSession } from '../../data/auth/useSession';
import { useNotificationPermission } from '../../data/notifications/useNotificationPermission';
import { useUserSettings } from '../../data/notifications/useUserSettings';
import { useServices } from '../../services/useServices';
import { NotificationKindRow } from './NotificationKindRow';
import { PermissionPrompt } from './PermissionPrompt';

const KINDS_BY_ROLE: Record<Role, NotificationKind[]> = {
  student: ['offer', 'match', 'message', 'meeting', 'application_status', 'event'],
  recruiter: ['want_to_talk', 'match', 'message', 'meeting', 'application'],
};

function PermissionDeniedCard(): ReactElement {
  const { t } = useTranslation();
  const { notifier } = useServices();
  return (
    <Card variant="surface">
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {t('notifications.deniedTitle')}
        </Text>
        <Text color="muted">{t('notifications.deniedMessage')}</Text>
      </Column>
      <Button
        size="medium"
        icon="settings-outline"
        label={t('notifications.openSettings')}
        onPress={() => void notifier.openSettings()}
      />
    </Card>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { status: role } = useMemberSession();
  const permission = useNotificationPermission();
  const settingsQuery = useUserSettings();
  return (
    <Screen title={t('notifications.title')}>
      {permission === 'denied' && <PermissionDeniedCard />}
      <PermissionPrompt message={t('notifications.undeterminedMessage')} />
      <QueryView query={settingsQuery} skeleton="row">
        {({ mutedKinds }) => (
          <>
            <ListGroup>
              {KINDS_BY_ROLE[role].map((kind) => (
                <NotificationKindRow key={kind} kind={kind} isEnabled={!mutedKinds.includes(kind)} />
              ))}
            </ListGroup>
            <Text variant="caption" color="muted">
              {t('notifications.footnote')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
