import type { NotificationKind } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GlyphName } from '../../components/Icon';
import { SwitchRow } from '../../components/SwitchRow';
import { useSetNotificationKind } from '../../data/notifications/useUserSettings';
import { useIsOnline } from '../../hooks/useIsOnline';

const ICONS: Record<NotificationKind, GlyphName> = {
  offer: 'mail-outline',
  want_to_talk: 'hand-right-outline',
  match: 'sparkles-outline',
  application: 'file-tray-full-outline',
  application_status: 'document-text-outline',
  message: 'chatbubbles-outline',
  meeting: 'calendar-outline',
  event: 'ticket-outline',
};

interface NotificationKindRowProps {
  kind: NotificationKind;
  isEnabled: boolean;
}

export function NotificationKindRow({ kind, isEnabled }: NotificationKindRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const setKind = useSetNotificationKind(kind);
  return (
    <SwitchRow
      icon={ICONS[kind]}
      title={t(`notifications.kinds.${kind}.title`)}
      subtitle={t(`notifications.kinds.${kind}.subtitle`)}
      value={setKind.isPending ? setKind.input === true : isEnabled}
      onChange={setKind.run}
      isDisabled={!isOnline}
    />
  );
}
