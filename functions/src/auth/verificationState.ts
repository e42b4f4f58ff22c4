import { DomainError, instantSchema } from '@engawa/core';
import { millisecondsInMinute } from 'date-fns/constants';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { hashValue } from '../runtime/hashValue';
import type { ServerContext } from '../runtime/ServerContext';

/** `verificationCodes/{hash of the phone number}`. Times other than `expiresAt` are epoch milliseconds. */
export const verificationStateSchema = z.object({
  /** Null once the code is used or the number is locked. */
  codeHash: z.string().nullable(),
  /** The hash of the `retryKey` that the code was used with. */
  retryKeyHash: z.string().nullable(),
  codeExpiresAt: z.number(),
  failedAttemptCount: z.int(),
  lockedUntil: z.number(),
  /** When codes were sent in the last hour, oldest first. */
  sendTimes: z.array(z.number()),
  /** When the document may be deleted. */
  expiresAt: instantSchema,
});
export type VerificationState = z.output<typeof verificationStateSchema>;

export function getVerificationReference(context: ServerContext, phone: string): DocumentReference {
  return context.firestore.doc(`verificationCodes/${hashValue(context, phone)}`);
}

export function hashCode(context: ServerContext, phone: string, code: string): string {
  return hashValue(context, `${phone}:${code}`);
}

export function assertNotLocked(lockedUntil: number, nowMs: number): void {
  if (lockedUntil <= nowMs) return;
  const minutes = Math.ceil((lockedUntil - nowMs) / millisecondsInMinute);
  throw new DomainError('code_locked', `phone number is locked for ${minutes} minutes`, { minutes });
}
