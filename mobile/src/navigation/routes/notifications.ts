import type { RouteTable } from '../RouteTable';

export type NotificationRouteParams = {
  NotificationSettings: undefined;
};

export const NOTIFICATION_ROUTES: RouteTable<NotificationRouteParams> = {};
