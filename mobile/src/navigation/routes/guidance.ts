import type { RouteTable } from '../RouteTable';

export type GuidanceRouteParams = {
  GuidedSelfPr: undefined;
};

export const GUIDANCE_ROUTES: RouteTable<GuidanceRouteParams> = {};
