import type { CallableHandler } from '../runtime/createCallable';
import { requireAccount } from '../runtime/requireCaller';
import { getCompanyEffect } from './getCompanyEffect';

export const previewAccountDeletion: CallableHandler<'previewAccountDeletion'> = async (context, caller) => {
  const user = await requireAccount(context, caller);
  return { role: user.role, companyEffect: await getCompanyEffect(context, user) };
};
