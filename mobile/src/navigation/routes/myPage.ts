import type { RouteTable } from '../RouteTable';

export type MyPageRouteParams = {
  Settings: undefined;
};

export const MY_PAGE_ROUTES: RouteTable<MyPageRouteParams> = {};
