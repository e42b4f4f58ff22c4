import { buildBlockId } from '@engawa/core';
import { refreshStudentFields } from '../chat/refreshPairFields';
import type { CallableHandler } from '../runtime/createCallable';
import { requireUser } from '../runtime/requireCaller';
import { setStudentRelation } from '../students/setStudentRelation';
import { getCallerPair } from './getCallerPair';
import { syncPairClosure } from './syncPairClosure';

export const unblockCounterpart: CallableHandler<'unblockCounterpart'> = async (context, caller, request) => {
  const { companyId, studentId, side } = getCallerPair(
    await requireUser(context, caller),
    request.counterpartId,
  );
  const batch = context.firestore.batch();
  batch.delete(context.firestore.doc(`blocks/${buildBlockId(companyId, studentId, side)}`));
  if (side === 'student') {
    setStudentRelation(context, batch, {
      studentId,
      field: 'blockedCompanyIds',
      targetId: companyId,
      isRelated: false,
    });
  }
  await batch.commit();
  await syncPairClosure(context, { companyId, studentId });
  if (side === 'student') await refreshStudentFields(context, studentId);
  return {};
};
