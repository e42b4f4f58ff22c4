import type { RouteTable } from '../RouteTable';

export type AccountRouteParams = {
  PrivacyAndAccount: undefined;
};

export const ACCOUNT_ROUTES: RouteTable<AccountRouteParams> = {};
