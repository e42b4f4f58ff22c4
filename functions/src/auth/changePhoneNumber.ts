import { DomainError } from '@engawa/core';
import { assertPhoneNotSuspended } from '../account/suspendedPhones';
import type { CallableHandler } from '../runtime/createCallable';
import { requireUser } from '../runtime/requireCaller';
import { findUserByPhone, isAccountDormant } from './accountLookup';
import { consumeCode } from './consumeCode';

export const changePhoneNumber: CallableHandler<'changePhoneNumber'> = async (context, caller, request) => {
  const user = await requireUser(context, caller);
  if (user.phone === request.phone) return {};
  await consumeCode(context, request);
  await assertPhoneNotSuspended(context, request.phone);

  const { firestore } = context;
  const batch = firestore.batch();
  const previousUser = await findUserByPhone(context, request.phone);
  if (previousUser) {
    if (previousUser.role !== null && !isAccountDormant(context, previousUser)) {
      throw new DomainError('phone_in_use', 'phone belongs to another active account');
    }
    batch.update(firestore.doc(`users/${previousUser.id}`), { phone: null });
  }
  await batch.update(firestore.doc(`users/${user.id}`), { phone: request.phone }).commit();
  return {};
};
