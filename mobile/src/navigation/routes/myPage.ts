import { SettingsScreen } from '../../screens/myPage/SettingsScreen';
import type { RouteTable } from '../RouteTable';

export type MyPageRouteParams = {
  Settings: undefined;
};

export const MY_PAGE_ROUTES: RouteTable<MyPageRouteParams> = {
  Settings: { component: SettingsScreen, audience: 'recruiter', path: 'settings' },
};
