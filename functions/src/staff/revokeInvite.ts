import { inviteSchema } from '@engawa/core';
import type { CallableHandler } from '../runtime/createCallable';
import { findDocument } from '../runtime/documents';
import { requireAdmin } from '../runtime/requireCaller';

/** Answers alike for another company's code and an unknown one, so it cannot be used to test codes. */
export const revokeInvite: CallableHandler<'revokeInvite'> = async (context, caller, { inviteCode }) => {
  const { companyId } = await requireAdmin(context, caller);
  const reference = context.firestore.doc(`invites/${inviteCode}`);
  const invite = await findDocument(reference, inviteSchema);
  if (invite?.companyId === companyId) await reference.delete();
  return {};
};
