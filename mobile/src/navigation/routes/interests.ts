import type { RouteTable } from '../RouteTable';

export type InterestRouteParams = Record<never, never>;

export const INTEREST_ROUTES: RouteTable<InterestRouteParams> = {};
