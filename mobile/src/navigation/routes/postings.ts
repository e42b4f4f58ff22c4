import type { RouteTable } from '../RouteTable';

export type PostingRouteParams = {
  PostingDetail: { postingId: string };
};

export const POSTING_ROUTES: RouteTable<PostingRouteParams> = {};
