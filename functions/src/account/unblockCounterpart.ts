import { buildBlockId } from '@engawa/core';
import type { CallableHandler } from '../runtime/createCallable';
import { requireUser } from '../runtime/requireCaller';
import { getCallerPair } from './getCallerPair';
import { syncPairClosure } from './syncPairClosure';

export const unblockCounterpart: CallableHandler<'unblockCounterpart'> = async (context, caller, request) => {
  const { companyId, studentId, side } = getCallerPair(
    await requireUser(context, caller),
    request.counterpartId,
  );
  await context.firestore.doc(`blocks/${buildBlockId(companyId, studentId, side)}`).delete();
  await syncPairClosure(context, { companyId, studentId });
  return {};
};
