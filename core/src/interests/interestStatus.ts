import type { Interest, InterestStatus } from './interest';

/** Computed from `expiresAt`, so that expiry does not wait for the scheduled function. */
export function getInterestStatus(
  { status, expiresAt }: Pick<Interest, 'status' | 'expiresAt'>,
  now: Date,
): InterestStatus {
  return status === 'pending' && expiresAt <= now.getTime() ? 'expired' : status;
}
