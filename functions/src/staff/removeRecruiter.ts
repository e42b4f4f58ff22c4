import type { CallableHandler } from '../runtime/createCallable';
import { changeMembership } from './changeMembership';

export const removeRecruiter: CallableHandler<'removeRecruiter'> = async (context, caller, { userId }) => {
  await changeMembership(context, caller, userId, 'removed');
  return {};
};
