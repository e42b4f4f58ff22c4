import { JoinCompanyStep } from '../../screens/staff/JoinCompanyStep';
import { RecruiterProfileScreen } from '../../screens/staff/RecruiterProfileScreen';
import { StaffScreen } from '../../screens/staff/StaffScreen';
import type { RouteTable } from '../RouteTable';

export type StaffRouteParams = {
  Staff: undefined;
  RecruiterProfile: undefined;
  JoinCompany: undefined;
};

export const STAFF_ROUTES: RouteTable<StaffRouteParams> = {
  Staff: { component: StaffScreen, audience: 'recruiter', path: 'staff' },
  RecruiterProfile: { component: RecruiterProfileScreen, audience: 'recruiter', path: 'staff/me' },
  JoinCompany: { component: JoinCompanyStep, audience: 'restricted' },
};
