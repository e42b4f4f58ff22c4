import { companySchema, DomainError, inviteSchema, type recruiterSchema, userSchema } from '@engawa/core';
import { millisecondsInHour } from 'date-fns/constants';
import { assignRoleClaim } from '../auth/assignRoleClaim';
import { consumeRateLimit, type RateLimit } from '../runtime/consumeRateLimit';
import type { CallableHandler } from '../runtime/createCallable';
import { findDocument, requireDocument, type StoredFields } from '../runtime/documents';
import { requireUser } from '../runtime/requireCaller';

const INVITE_ATTEMPT_LIMIT: RateLimit = {
  name: 'inviteAttempts',
  maxCount: 10,
  windowMs: millisecondsInHour,
};

/** For a new user, and for a recruiter who has lost their company. */
export const joinCompany: CallableHandler<'joinCompany'> = async (
  context,
  caller,
  { inviteCode, displayName, title },
) => {
  const { id: userId } = await requireUser(context, caller);
  await consumeRateLimit(context, INVITE_ATTEMPT_LIMIT, userId);

  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const inviteReference = firestore.doc(`invites/${inviteCode}`);
    const invite = await findDocument(inviteReference, inviteSchema, transaction);
    if (invite === null) {
      // A member's request repeats the one that consumed the invite, whose response was lost.
      const member = await requireDocument(firestore.doc(`users/${userId}`), userSchema, transaction);
      if (member.companyId !== null) return;
    }
    if (invite === null || invite.expiresAt <= context.getNow().getTime()) {
      throw new DomainError('invite_invalid', 'inviteCode is unknown, used or expired');
    }
    const { companyId, isAdmin } = invite;
    const { status } = await requireDocument(
      firestore.doc(`companies/${companyId}`),
      companySchema.pick({ status: true }),
      transaction,
    );
    if (status !== 'active')
      throw new DomainError('company_unavailable', `company ${companyId} has status ${status}`);
    const user = await assignRoleClaim(context, transaction, userId, 'recruiter');
    if (user.companyId !== null)
      throw new DomainError('role_already_set', `user ${userId} already has a company`);

    transaction.delete(inviteReference);
    transaction.update(firestore.doc(`users/${userId}`), {
      role: 'recruiter',
      companyId,
      isAdmin,
      removalReason: null,
    });
    transaction.set(firestore.doc(`recruiters/${userId}`), {
      displayName,
      title,
      photoKey: null,
      companyId,
      isAdmin,
    } satisfies StoredFields<typeof recruiterSchema>);
  });
  return {};
};
