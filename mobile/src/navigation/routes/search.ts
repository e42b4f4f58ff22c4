import type { RouteTable } from '../RouteTable';

export type SearchRouteParams = {
  Bookmarks: undefined;
};

export const SEARCH_ROUTES: RouteTable<SearchRouteParams> = {};
