import { DomainError, DORMANT_ACCOUNT_DAYS, instantSchema, type User } from '@engawa/core';
import { addDays } from 'date-fns/addDays';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { listDocuments } from '../runtime/documents';
import type { DatabaseContext } from '../runtime/ServerContext';

/**
 * `suspendedPhones/{userId}`: the number of an account that was deleted while suspended. It is not hashed,
 * because the operator's `delete-user` has no secret, and it expires when any unused number may be taken over.
 */
const suspendedPhoneSchema = z.object({ phone: z.string(), expiresAt: instantSchema });

export function retainSuspendedPhone(
  context: DatabaseContext,
  transaction: Transaction,
  { id, phone, isSuspended }: User,
): void {
  if (!isSuspended || phone === null) return;
  const expiresAt = addDays(context.getNow(), DORMANT_ACCOUNT_DAYS);
  transaction.create(context.firestore.doc(`suspendedPhones/${id}`), { phone, expiresAt });
}

/** Returns whether a number was retained for `userId`. */
export async function releaseSuspendedPhone(
  { firestore }: DatabaseContext,
  userId: string,
): Promise<boolean> {
  const { exists, ref } = await firestore.doc(`suspendedPhones/${userId}`).get();
  if (exists) await ref.delete();
  return exists;
}

/** Call it only after the code is checked, so that only the number's holder learns of the suspension. */
export async function assertPhoneNotSuspended(context: DatabaseContext, phone: string): Promise<void> {
  const query = context.firestore.collection('suspendedPhones').where('phone', '==', phone);
  const records = await listDocuments(query, suspendedPhoneSchema);
  if (records.some(({ expiresAt }) => expiresAt > context.getNow().getTime())) {
    throw new DomainError('phone_suspended', 'phone belonged to an account that was deleted while suspended');
  }
}
