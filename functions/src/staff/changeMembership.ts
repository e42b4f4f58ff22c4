import { DomainError, type User, userSchema } from '@engawa/core';
import type { Caller } from '../runtime/createCallable';
import { listDocuments } from '../runtime/documents';
import { requireUser } from '../runtime/requireCaller';
import type { ServerContext } from '../runtime/ServerContext';
import { isActiveMember } from './isActiveMember';
import { revokeOpenInvites } from './revokeOpenInvites';

type Membership = 'admin' | 'recruiter' | 'removed';

function getMembership({ companyId, isAdmin }: User): Membership {
  if (companyId === null) return 'removed';
  return isAdmin ? 'admin' : 'recruiter';
}

/** Changes a colleague's membership in the calling admin's company, which always keeps an admin. */
export async function changeMembership(
  context: ServerContext,
  caller: Caller,
  userId: string,
  membership: Membership,
): Promise<void> {
  const callerUser = await requireUser(context, caller);
  const { id: callerId, companyId } = callerUser;
  // An admin who retries their own demotion or removal no longer has the rights that it took.
  if (userId === callerId && getMembership(callerUser) === membership) return;
  if (companyId === null) throw new DomainError('forbidden', `user ${callerId} belongs to no company`);
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const members = await listDocuments(
      firestore.collection('users').where('companyId', '==', companyId),
      userSchema,
      transaction,
    );
    const adminIds = members
      .filter((member) => member.isAdmin && isActiveMember(member))
      .map((member) => member.id);
    const member = members.find(({ id }) => id === userId);
    // Two admins may be removing each other at this moment.
    if (!adminIds.includes(callerId)) throw new DomainError('forbidden', `user ${callerId} is not an admin`);
    if (member === undefined) {
      // Repeating a removal succeeds, so that a retry is harmless.
      const recruiter = await transaction.get(firestore.doc(`recruiters/${userId}`));
      if (membership === 'removed' && recruiter.get('companyId') === null) return;
      throw new DomainError('not_found', `user ${userId} is not in company ${companyId}`);
    }

    const isAdmin = membership === 'admin';
    if (member.isAdmin && !isAdmin) {
      if (adminIds.every((adminId) => adminId === userId)) {
        throw new DomainError('last_admin', `user ${userId} is the last admin of company ${companyId}`);
      }
      await revokeOpenInvites(context, transaction, companyId);
    }

    const isRemoved = membership === 'removed';
    const fields = { isAdmin, companyId: isRemoved ? null : companyId };
    transaction.update(firestore.doc(`users/${userId}`), {
      ...fields,
      removalReason: isRemoved ? 'removed' : null,
    });
    transaction.update(firestore.doc(`recruiters/${userId}`), fields);
  });
}
