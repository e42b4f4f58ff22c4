import { z } from 'zod';
import { CLOSURE_REASONS } from '../account';
import { pairSchema } from '../chat';
import { compositeIdSchema, createTextSchema, idSchema, instantSchema } from '../schemas';
import { storedRecruiterProfileSchema } from '../staff';

export const INTEREST_DIRECTIONS = ['offer', 'want_to_talk'] as const;
export type InterestDirection = (typeof INTEREST_DIRECTIONS)[number];

export const INTEREST_STATUSES = ['pending', 'accepted', 'declined', 'expired'] as const;
export type InterestStatus = (typeof INTEREST_STATUSES)[number];

export const MAX_INTEREST_MESSAGE_LENGTH = 1_000;
export const INTEREST_LIFETIME_DAYS = 30;
export const DEFAULT_MONTHLY_OFFER_LIMIT = 100;

/** `interests/{companyId}_{studentId}_{direction}` */
export const interestSchema = z.object({
  id: compositeIdSchema,
  ...pairSchema.shape,
  direction: z.enum(INTEREST_DIRECTIONS),
  senderId: idSchema,
  /** A copy, for an offer whose recruiter still has an account. */
  senderProfile: storedRecruiterProfileSchema.nullable().default(null),
  message: createTextSchema(MAX_INTEREST_MESSAGE_LENGTH),
  /** As stored. A pending interest past `expiresAt` is expired whatever this says. */
  status: z.enum(INTEREST_STATUSES),
  /** Set, with status `expired`, when the server ended a pending interest early. */
  closureReason: z.enum(CLOSURE_REASONS).nullable(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
  respondedAt: instantSchema.nullable(),
});
export type Interest = z.output<typeof interestSchema>;

/** `offerQuotas/{companyId}`. A company without this document has the default limit. */
export const offerQuotaSchema = z.object({
  monthlyLimit: z.int().nonnegative().default(DEFAULT_MONTHLY_OFFER_LIMIT),
  /** The month in Japan, as `YYYY-MM`, that `usedCount` belongs to. */
  month: z.string().default(''),
  usedCount: z.int().default(0),
});
export type OfferQuota = z.output<typeof offerQuotaSchema>;

export function buildInterestId(companyId: string, studentId: string, direction: InterestDirection): string {
  return `${companyId}_${studentId}_${direction}`;
}
