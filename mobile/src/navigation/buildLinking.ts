import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { Session } from '../data/auth/deriveSession';
import { HOME_ROUTE_NAMES } from './homeRoutes';
import type { RootStackParams } from './rootParams';
import { listRoutes } from './routes';

const TAB_PATHS = {
  StudentTabs: { Search: 'search', Offers: 'offers', Talk: 'talk', Resume: 'resume', MyPage: 'my-page' },
  RecruiterTabs: { Students: 'students', Applications: 'applicants', Talk: 'talk', Company: 'company' },
  Restricted: {},
};

/** Links open only the routes that `status` has, above the tabs so that Back leads somewhere. */
export function buildLinking(status: Session['status']): LinkingOptions<RootStackParams> {
  const homeRouteName = HOME_ROUTE_NAMES[status];
  const routePaths = listRoutes(status).flatMap(({ name, path }) => (path ? [[name, path] as const] : []));
  return {
    prefixes: ['engawa://', createURL('/')],
    // An encoded slash in an ID would change the document path, on which the Firestore SDK throws.
    filter: (url) => !/%2F/i.test(url),
    config: {
      initialRouteName: homeRouteName,
      screens: {
        [homeRouteName]: { screens: TAB_PATHS[homeRouteName] },
        ...Object.fromEntries(routePaths),
      },
    },
  };
}
