import type { CallableRequest, User, userSchema } from '@engawa/core';
import { assertPhoneNotSuspended } from '../account/suspendedPhones';
import type { CallableHandler } from '../runtime/createCallable';
import type { StoredFields } from '../runtime/documents';
import { hashValue } from '../runtime/hashValue';
import { retryOnContention } from '../runtime/retryOnContention';
import type { ServerContext } from '../runtime/ServerContext';
import { findUserByPhone, isAccountDormant, matchesAccountName } from './accountLookup';
import { consumeCode, type NameCheck } from './consumeCode';

const USER_ID_LENGTH = 20;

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
async function createUser(
  context: ServerContext,
  { phone, code, requestId }: CallableRequest<'verifyCode'>,
  previousUser: User | null,
): Promise<string> {
  await assertPhoneNotSuspended(context, phone);
  const users = context.firestore.collection('users');
  // A request and its retry can run at once, and must create one user.
  const reference = users.doc(hashValue(context, `${phone}:${code}:${requestId}`).slice(0, USER_ID_LENGTH));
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
  request: CallableRequest<'verifyCode'>,
): Promise<string> {
  const user = await findUserByPhone(context, request.phone);
  if (user === null || (request.startsNewAccount && isAccountDormant(context, user)))
    return createUser(context, request, user);
  await context.firestore.doc(`users/${user.id}`).update({ lastActiveAt: context.getNow() });
  return user.id;
}

export const verifyCode: CallableHandler<'verifyCode'> = async (context, _caller, request) => {
  // The key is the whole request, because a retry skips the name check.
  await consumeCode(context, { ...request, retryKey: JSON.stringify(request) }, () =>
    checkAccountName(context, request),
  );
  const userId = await retryOnContention(() => findOrCreateUserId(context, request));
  // A claim in the custom token would override the role that is later set on the Auth user.
  return { customToken: await context.auth.createCustomToken(userId) };
};
