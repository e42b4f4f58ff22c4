import { millisecondsInDay } from 'date-fns/constants';
import { consumeRateLimit, type RateLimit } from '../runtime/consumeRateLimit';
import type { CallableHandler } from '../runtime/createCallable';
import { hashValue } from '../runtime/hashValue';
import { requireAdmin } from '../runtime/requireCaller';
import { issueInvite } from './issueInvite';

const INVITE_LIMIT: RateLimit = { name: 'invitesByCompany', maxCount: 50, windowMs: millisecondsInDay };

export const createInvite: CallableHandler<'createInvite'> = async (context, caller, { requestId }) => {
  const { id: adminId, companyId } = await requireAdmin(context, caller);
  await consumeRateLimit(context, INVITE_LIMIT, companyId);
  const entropy = Buffer.from(hashValue(context, `invite:${companyId}:${adminId}:${requestId}`), 'hex');
  return { inviteCode: await issueInvite(context, { companyId, isAdmin: false, entropy }) };
};
