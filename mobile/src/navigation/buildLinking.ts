import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { Session } from '../data/auth/deriveSession';
import type { RootStackParams } from './rootParams';
import { listRoutes } from './routes';

const STUDENT_TAB_PATHS = {
  Search: 'search',
  Offers: 'offers',
  Talk: 'talk',
  Resume: 'resume',
  MyPage: 'my-page',
};
const RECRUITER_TAB_PATHS = {
  Students: 'students',
  Applications: 'applicants',
  Talk: 'talk',
  Company: 'company',
};

/** Links open only the routes that `status` has, above the tabs so that Back leads somewhere. */
export function buildLinking(status: Session['status']): LinkingOptions<RootStackParams> {
  const tabsName = status === 'recruiter' ? 'RecruiterTabs' : 'StudentTabs';
  const routePaths = listRoutes(status).flatMap(({ name, path }) => (path ? [[name, path] as const] : []));
  return {
    prefixes: ['engawa://', createURL('/')],
    config: {
      initialRouteName: tabsName,
      screens: {
        [tabsName]: { screens: status === 'recruiter' ? RECRUITER_TAB_PATHS : STUDENT_TAB_PATHS },
        ...Object.fromEntries(routePaths),
      },
    },
  };
}
