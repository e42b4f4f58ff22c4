import { useQuery } from '@tanstack/react-query';
import type { NotificationPermission } from '../../services/notifications/Notifier';
import { useServices } from '../../services/useServices';
import { notificationKeys } from './notificationKeys';

/** Read again on every return to the foreground, since the user changes it in the system's settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifier } = useServices();
  return useQuery({
    queryKey: notificationKeys.permission(),
    queryFn: () => notifier.getPermission(),
    refetchOnWindowFocus: 'always',
  }).data;
}
