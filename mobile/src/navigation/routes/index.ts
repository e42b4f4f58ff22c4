import type { Session } from '../../data/auth/deriveSession';
import type { RootStackParams } from '../rootParams';
import type { Audience, RouteDefinition } from '../RouteTable';
import { ACCOUNT_ROUTES } from './account';
import { APPLICATION_ROUTES } from './applications';
import { AUTH_ROUTES } from './auth';
import { CHAT_ROUTES } from './chat';
import { COMPANY_ROUTES } from './companies';
import { ENTRY_SHEET_ROUTES } from './entrySheets';
import { EVENT_ROUTES } from './events';
import { GUIDANCE_ROUTES } from './guidance';
import { INTEREST_ROUTES } from './interests';
import { MEETING_ROUTES } from './meetings';
import { MY_PAGE_ROUTES } from './myPage';
import { NOTIFICATION_ROUTES } from './notifications';
import { POSTING_ROUTES } from './postings';
import { QR_ROUTES } from './qr';
import { RESUME_ROUTES } from './resume';
import { RESUME_PDF_ROUTES } from './resumePdf';
import { SEARCH_ROUTES } from './search';
import { STAFF_ROUTES } from './staff';
import { STUDENT_ROUTES } from './students';

const ROUTES = {
  ...ACCOUNT_ROUTES,
  ...APPLICATION_ROUTES,
  ...AUTH_ROUTES,
  ...CHAT_ROUTES,
  ...COMPANY_ROUTES,
  ...ENTRY_SHEET_ROUTES,
  ...EVENT_ROUTES,
  ...GUIDANCE_ROUTES,
  ...INTEREST_ROUTES,
  ...MEETING_ROUTES,
  ...MY_PAGE_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...POSTING_ROUTES,
  ...QR_ROUTES,
  ...RESUME_ROUTES,
  ...RESUME_PDF_ROUTES,
  ...SEARCH_ROUTES,
  ...STAFF_ROUTES,
  ...STUDENT_ROUTES,
};

const AUDIENCES_BY_STATUS: Record<Session['status'], Audience[]> = {
  guest: ['everyone', 'visitor'],
  loading: ['everyone', 'visitor'],
  onboarding: ['everyone', 'visitor'],
  restricted: ['accountHolder', 'restricted'],
  student: ['everyone', 'accountHolder', 'member', 'student'],
  recruiter: ['everyone', 'accountHolder', 'member', 'recruiter'],
};

/** The stack routes that a session with `status` has. */
export function listRoutes(status: Session['status']): (RouteDefinition & { name: keyof RootStackParams })[] {
  return Object.entries(ROUTES)
    .filter(([, route]) => AUDIENCES_BY_STATUS[status].includes(route.audience))
    .map(([name, route]) => ({ ...route, name: name as keyof RootStackParams }));
}
