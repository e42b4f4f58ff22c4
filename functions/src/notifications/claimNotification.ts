import { addDays } from 'date-fns/addDays';
import { GrpcStatus } from 'firebase-admin/firestore';
import { hashValue } from '../runtime/hashValue';
import type { ServerContext } from '../runtime/ServerContext';
import type { Recipient } from './countBadgeItems';

/** A failed trigger is retried for 24 hours. A TTL policy on `expiresAt` deletes the claim. */
const CLAIM_LIFETIME_DAYS = 2;

/** True for the first call with this `recipient` and `sourceId`, and false for every later one. */
export async function claimNotification(
  context: ServerContext,
  recipient: Recipient,
  sourceId: string,
): Promise<boolean> {
  const claimId = hashValue(context, JSON.stringify([recipient, sourceId]));
  const expiresAt = addDays(context.getNow(), CLAIM_LIFETIME_DAYS);
  try {
    await context.firestore.doc(`notificationClaims/${claimId}`).create({ expiresAt });
    return true;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
