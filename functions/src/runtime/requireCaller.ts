import { DomainError, type User, userSchema } from '@engawa/core';
import type { Caller } from './createCallable';
import { findDocument } from './documents';
import type { ServerContext } from './ServerContext';

export type RecruiterUser = User & { companyId: string };

/** The caller's account, even when it is suspended. */
export async function requireAccount(context: ServerContext, { userId }: Caller): Promise<User> {
  const user =
    userId === null ? null : await findDocument(context.firestore.doc(`users/${userId}`), userSchema);
  if (user === null || user.deletedAt !== null) {
    throw new DomainError('unauthenticated', `caller ${userId} has no account`);
  }
  return user;
}

/** An ID token outlives a removal or a deletion by up to an hour, so access is read from `users`. */
export async function requireUser(context: ServerContext, caller: Caller): Promise<User> {
  const user = await requireAccount(context, caller);
  if (user.isSuspended) throw new DomainError('forbidden', `user ${user.id} is suspended`);
  return user;
}

export async function requireStudent(context: ServerContext, caller: Caller): Promise<User> {
  const user = await requireUser(context, caller);
  if (user.role !== 'student') {
    throw new DomainError('forbidden', `user ${user.id} has role ${user.role}, expected student`);
  }
  return user;
}

export async function requireRecruiter(context: ServerContext, caller: Caller): Promise<RecruiterUser> {
  const user = await requireUser(context, caller);
  if (user.companyId === null) throw new DomainError('forbidden', `user ${user.id} belongs to no company`);
  return { ...user, companyId: user.companyId };
}

export async function requireAdmin(context: ServerContext, caller: Caller): Promise<RecruiterUser> {
  const user = await requireRecruiter(context, caller);
  if (!user.isAdmin) throw new DomainError('forbidden', `user ${user.id} is not an admin`);
  return user;
}
