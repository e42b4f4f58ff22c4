import { type blockSchema, buildBlockId } from '@engawa/core';
import { millisecondsInDay } from 'date-fns/constants';
import { readPair } from '../chat/readPair';
import { consumeRateLimit, type RateLimit } from '../runtime/consumeRateLimit';
import type { CallableHandler } from '../runtime/createCallable';
import type { StoredFields } from '../runtime/documents';
import { requireUser } from '../runtime/requireCaller';
import { setStudentRelation } from '../students/setStudentRelation';
import { getCallerPair } from './getCallerPair';
import { requireKnownPair } from './requireKnownPair';
import { syncPairClosure } from './syncPairClosure';

/** A block expires a pending interest, so blocking and unblocking could send it again without end. */
const BLOCK_LIMIT: RateLimit = { name: 'blocksByUser', maxCount: 50, windowMs: millisecondsInDay };

/** Succeeds without a change when the caller's side has already blocked the counterpart. */
export const blockCounterpart: CallableHandler<'blockCounterpart'> = async (context, caller, request) => {
  const user = await requireUser(context, caller);
  const { companyId, studentId, side } = getCallerPair(user, request.counterpartId);
  const reference = context.firestore.doc(`blocks/${buildBlockId(companyId, studentId, side)}`);

  if (!(await reference.get()).exists) {
    await requireKnownPair(context, user, request.counterpartId);
    await consumeRateLimit(context, BLOCK_LIMIT, user.id);
    // In a transaction, so that it cannot copy a name that a deletion has just erased.
    await context.firestore.runTransaction(async (transaction) => {
      const { companyName, studentName } = await readPair(context, companyId, studentId, transaction);
      transaction.set(reference, {
        companyId,
        studentId,
        side,
        companyName,
        studentName,
        createdAt: context.getNow(),
      } satisfies StoredFields<typeof blockSchema>);
      if (side === 'student') {
        setStudentRelation(context, transaction, {
          studentId,
          field: 'blockedCompanyIds',
          targetId: companyId,
          isRelated: true,
        });
      }
    });
  }
  // The block's trigger does the same, but later: no message may arrive after the caller sees "Blocked".
  await syncPairClosure(context, { companyId, studentId });
  return {};
};
