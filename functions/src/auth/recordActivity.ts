import type { CallableHandler } from '../runtime/createCallable';
import { requireAccount } from '../runtime/requireCaller';

export const recordActivity: CallableHandler<'recordActivity'> = async (context, caller) => {
  const user = await requireAccount(context, caller);
  await context.firestore.doc(`users/${user.id}`).update({ lastActiveAt: context.getNow() });
  return {};
};
