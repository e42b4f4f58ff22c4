import type { CallableHandler } from '../runtime/createCallable';
import { changeMembership } from './changeMembership';

export const setRecruiterAdmin: CallableHandler<'setRecruiterAdmin'> = async (
  context,
  caller,
  { userId, isAdmin },
) => {
  await changeMembership(context, caller, userId, isAdmin ? 'admin' : 'recruiter');
  return {};
};
