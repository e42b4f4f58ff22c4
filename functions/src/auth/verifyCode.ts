import type { CallableRequest, User, userSchema } from '@engawa/core';
import type { CallableHandler } from '../runtime/createCallable';
import type { StoredFields } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import { findUserByPhone, isAccountDormant, matchesAccountName } from './accountLookup';
import { consumeCode, type NameCheck } from './consumeCode';

async function checkAccountName(
  context: ServerContext,
  { phone, accountName, startsNewAccount }: CallableRequest<'verifyCode'>,
): Promise<NameCheck> {
  const user = await findUserByPhone(context, phone);
  if (user === null || !isAccountDormant(context, user) || startsNewAccount) return 'passed';
  if (accountName === undefined) return 'name_required';
  return (await matchesAccountName(context, user, accountName)) ? 'passed' : 'name_mismatch';
}

/** The number's previous account keeps its data, and its owner can give it another number. */
async function createUser(context: ServerContext, phone: string, previousUser: User | null): Promise<string> {
  const users = context.firestore.collection('users');
  const reference = users.doc();
  const now = context.getNow();
  const batch = context.firestore.batch();
  if (previousUser) batch.update(users.doc(previousUser.id), { phone: null });
  batch.create(reference, {
    phone,
    role: null,
    companyId: null,
    removalReason: null,
    isAdmin: false,
    isSuspended: false,
    createdAt: now,
    lastActiveAt: now,
    deletedAt: null,
  } satisfies StoredFields<typeof userSchema>);
  await batch.commit();
  return reference.id;
}

async function findOrCreateUserId(
  context: ServerContext,
  { phone, startsNewAccount }: CallableRequest<'verifyCode'>,
): Promise<string> {
  const user = await findUserByPhone(context, phone);
  if (user === null || (startsNewAccount && isAccountDormant(context, user)))
    return createUser(context, phone, user);
  await context.firestore.doc(`users/${user.id}`).update({ lastActiveAt: context.getNow() });
  return user.id;
}

export const verifyCode: CallableHandler<'verifyCode'> = async (context, _caller, request) => {
  await consumeCode(context, request, () => checkAccountName(context, request));
  const userId = await findOrCreateUserId(context, request);
  // A claim in the custom token would override the role that is later set on the Auth user.
  return { customToken: await context.auth.createCustomToken(userId) };
};
