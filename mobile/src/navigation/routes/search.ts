import { BookmarksScreen } from '../../screens/search/BookmarksScreen';
import type { RouteTable } from '../RouteTable';

export type SearchRouteParams = {
  Bookmarks: undefined;
};

export const SEARCH_ROUTES: RouteTable<SearchRouteParams> = {
  Bookmarks: { component: BookmarksScreen, audience: 'student', path: 'bookmarks' },
};
