import type { z } from 'zod';
import { ACCOUNT_CONTRACTS } from './account';
import { APPLICATION_CONTRACTS } from './applications';
import { AUTH_CONTRACTS } from './auth';
import { EVENT_CONTRACTS } from './events';
import { INTEREST_CONTRACTS } from './interests';
import { MEDIA_CONTRACTS } from './media';
import { MEETING_CONTRACTS } from './meetings';
import { NOTIFICATION_CONTRACTS } from './notifications';
import { POSTING_CONTRACTS } from './postings';
import { QR_CONTRACTS } from './qr';
import { RESUME_CONTRACTS } from './resume';
import { SEARCH_CONTRACTS } from './search';
import { STAFF_CONTRACTS } from './staff';
import { STUDENT_CONTRACTS } from './students';
import type { CallableContract } from './schemas';

/** Tokyo. */
export const FUNCTIONS_REGION = 'asia-northeast1';

/** The request and response of every callable. The server validates with the schema that types the app. */
export const CALLABLE_CONTRACTS = {
  ...ACCOUNT_CONTRACTS,
  ...APPLICATION_CONTRACTS,
  ...AUTH_CONTRACTS,
  ...EVENT_CONTRACTS,
  ...INTEREST_CONTRACTS,
  ...MEDIA_CONTRACTS,
  ...MEETING_CONTRACTS,
  ...NOTIFICATION_CONTRACTS,
  ...POSTING_CONTRACTS,
  ...QR_CONTRACTS,
  ...RESUME_CONTRACTS,
  ...SEARCH_CONTRACTS,
  ...STAFF_CONTRACTS,
  ...STUDENT_CONTRACTS,
} satisfies Record<string, CallableContract>;

type Contracts = typeof CALLABLE_CONTRACTS;
export type CallableName = keyof Contracts;

/** What the app sends. */
export type CallableInput<Name extends CallableName> = z.input<Contracts[Name]['request']>;
/** What the handler receives. */
export type CallableRequest<Name extends CallableName> = z.output<Contracts[Name]['request']>;
export type CallableResponse<Name extends CallableName> = z.output<Contracts[Name]['response']>;
