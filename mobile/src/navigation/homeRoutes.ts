import type { Session } from '../data/auth/deriveSession';

/** The bottom of the stack for each status. */
export const HOME_ROUTE_NAMES = {
  guest: 'StudentTabs',
  loading: 'StudentTabs',
  onboarding: 'StudentTabs',
  student: 'StudentTabs',
  recruiter: 'RecruiterTabs',
  restricted: 'Restricted',
} as const satisfies Record<Session['status'], string>;

/** Where the app opens without a link. */
export const INITIAL_ROUTE_NAMES = { ...HOME_ROUTE_NAMES, guest: 'Welcome', onboarding: 'SignUp' } as const;
