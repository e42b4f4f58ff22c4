import { type ReactElement, useEffect } from 'react';
import { useOptionalMemberSession } from '../../data/auth/useSession';
import { useUnreadCount } from '../../data/chat/useUnreadCount';
import { usePendingInterestCount } from '../../data/interests/usePendingInterestCount';
import { useDeviceRegistration } from '../../data/notifications/useDeviceRegistration';
import { useNotificationLanguageSync } from '../../data/notifications/useUserSettings';
import { useServices } from '../../services/useServices';
import { useMeetingReminders } from '../meetings/useMeetingReminders';
import { useNotificationRouting } from './useNotificationRouting';

function MemberNotifications(): null {
  const { notifier } = useServices();
  const badgeCount = useUnreadCount() + usePendingInterestCount();
  useNotificationLanguageSync();
  useNotificationRouting();
  useMeetingReminders();

  useEffect(() => {
    void notifier.setBadgeCount(badgeCount);
  }, [badgeCount, notifier]);

  return null;
}

/** Render once inside the navigation container, after the navigator. It runs logged out too, to unregister. */
export function NotificationHost(): ReactElement | null {
  useDeviceRegistration();
  return useOptionalMemberSession() ? <MemberNotifications /> : null;
}
