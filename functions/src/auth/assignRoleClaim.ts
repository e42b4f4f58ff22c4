import { DomainError, type Role, type User, userSchema } from '@engawa/core';
import type { Transaction } from 'firebase-admin/firestore';
import { requireDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';

/**
 * Sets the role claim and returns the user as it was; the caller writes `role` in the same transaction. The
 * claim comes first, so the token that the app renews on seeing the role always carries it.
 */
export async function assignRoleClaim(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  role: Role,
): Promise<User> {
  const user = await requireDocument(context.firestore.doc(`users/${userId}`), userSchema, transaction);
  if (user.role !== null && user.role !== role) {
    throw new DomainError(
      'role_already_set',
      `user ${userId} has role ${user.role}, expected ${role} or none`,
    );
  }
  await context.auth.setCustomUserClaims(userId, { role });
  return user;
}
