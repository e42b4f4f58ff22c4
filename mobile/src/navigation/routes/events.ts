import type { RouteTable } from '../RouteTable';

export type EventRouteParams = {
  Events: { companyId?: string } | undefined;
  EventDetail: { eventId: string };
  ManageEvents: undefined;
};

export const EVENT_ROUTES: RouteTable<EventRouteParams> = {};
