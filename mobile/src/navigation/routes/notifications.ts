import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import type { RouteTable } from '../RouteTable';

export type NotificationRouteParams = {
  NotificationSettings: undefined;
};

export const NOTIFICATION_ROUTES: RouteTable<NotificationRouteParams> = {
  NotificationSettings: {
    component: NotificationSettingsScreen,
    audience: 'member',
    path: 'notification-settings',
  },
};
