import { type CallableRequest, DomainError, userSchema } from '@engawa/core';
import type { CallableHandler } from '../runtime/createCallable';
import { requireDocument } from '../runtime/documents';
import type { DatabaseContext } from '../runtime/ServerContext';
import { revokeOpenInvites } from '../staff/revokeOpenInvites';
import { getCompanyEffect } from './getCompanyEffect';
import { retainSuspendedPhone } from './suspendedPhones';

/**
 * Ends access and frees the phone number in one transaction, which also creates the job whose trigger runs
 * `eraseAccountData`. Repeating it succeeds.
 */
export async function markAccountDeleted(
  context: DatabaseContext,
  userId: string,
  { closesCompany }: CallableRequest<'deleteAccount'>,
): Promise<void> {
  const { firestore } = context;
  const reference = firestore.doc(`users/${userId}`);

  await firestore.runTransaction(async (transaction) => {
    const user = await requireDocument(reference, userSchema, transaction);
    if (user.deletedAt !== null) return;
    const companyEffect = await getCompanyEffect(context, user, transaction);
    if (companyEffect === 'handover_required') {
      throw new DomainError('last_admin', `user ${userId} is the last admin of company ${user.companyId}`);
    }
    if (companyEffect === 'closes_company' && !closesCompany) {
      throw new DomainError(
        'conflict',
        `deletion closes company ${user.companyId}, but closesCompany is false`,
      );
    }

    if (user.isAdmin && user.companyId !== null)
      await revokeOpenInvites(context, transaction, user.companyId);
    if (companyEffect === 'closes_company') {
      transaction.update(firestore.doc(`companies/${user.companyId}`), { status: 'closed' });
    }
    const now = context.getNow();
    transaction.update(reference, { deletedAt: now, phone: null, companyId: null, isAdmin: false });
    transaction.create(firestore.doc(`deletionJobs/${userId}`), { createdAt: now });
    transaction.delete(firestore.doc(`studentSearchIndex/${userId}`));
    retainSuspendedPhone(context, transaction, user);
  });
}

/** It does not use `requireAccount`, which would fail the retry of a call whose response was lost. */
export const deleteAccount: CallableHandler<'deleteAccount'> = async (context, { userId }, request) => {
  if (userId === null) throw new DomainError('unauthenticated', 'caller is a guest');
  await markAccountDeleted(context, userId, request);
  return {};
};
