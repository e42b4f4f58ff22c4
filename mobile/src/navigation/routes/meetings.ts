import type { RouteTable } from '../RouteTable';

export type MeetingRouteParams = {
  Meetings: undefined;
};

export const MEETING_ROUTES: RouteTable<MeetingRouteParams> = {};
