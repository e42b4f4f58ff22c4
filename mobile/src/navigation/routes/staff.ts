import type { RouteTable } from '../RouteTable';

export type StaffRouteParams = {
  Staff: undefined;
  RecruiterProfile: undefined;
};

export const STAFF_ROUTES: RouteTable<StaffRouteParams> = {};
