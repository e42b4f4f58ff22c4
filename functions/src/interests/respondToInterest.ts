import {
  buildThreadId,
  DomainError,
  getInterestStatus,
  type Interest,
  interestSchema,
  type User,
} from '@engawa/core';
import type { Transaction } from 'firebase-admin/firestore';
import { ensureThread } from '../chat/ensureThread';
import { sendNotification } from '../notifications/sendNotification';
import type { CallableHandler } from '../runtime/createCallable';
import { findDocument } from '../runtime/documents';
import { requireUser } from '../runtime/requireCaller';
import type { ServerContext } from '../runtime/ServerContext';
import { requireReachablePair } from './requireReachablePair';

function isRecipient(user: User, interest: Interest): boolean {
  return interest.direction === 'offer'
    ? user.id === interest.studentId
    : user.companyId === interest.companyId;
}

async function matchPair(
  context: ServerContext,
  transaction: Transaction,
  interest: Interest,
): Promise<void> {
  await requireReachablePair(context, transaction, interest);
  await ensureThread(context, transaction, interest, {
    kind: interest.direction,
    senderId: interest.senderId,
    text: interest.message,
  });
}

async function notifyMatch(context: ServerContext, interest: Interest): Promise<void> {
  const { companyId, companyName, studentId, studentName } = interest;
  const threadId = buildThreadId(companyId, studentId);
  await Promise.all([
    sendNotification(context, { studentId }, { kind: 'match', threadId, counterpartName: companyName }),
    sendNotification(context, { companyId }, { kind: 'match', threadId, counterpartName: studentName }),
  ]);
}

/** Repeating the response that the interest already has succeeds, and changes nothing. */
export const respondToInterest: CallableHandler<'respondToInterest'> = async (
  context,
  caller,
  { interestId, response },
) => {
  const user = await requireUser(context, caller);
  const reference = context.firestore.doc(`interests/${interestId}`);

  const answeredInterest = await context.firestore.runTransaction(async (transaction) => {
    const interest = await findDocument(reference, interestSchema, transaction);
    if (interest === null || !isRecipient(user, interest)) {
      throw new DomainError('not_found', `user ${user.id} has not received interest ${interestId}`);
    }
    const now = context.getNow();
    const status = getInterestStatus(interest, now);
    if (status === response) return null;
    if (status !== 'pending') {
      throw new DomainError(
        'interest_not_pending',
        `interest ${interestId} has status ${status}, expected pending`,
      );
    }
    if (response === 'accepted') await matchPair(context, transaction, interest);
    transaction.update(reference, { status: response, respondedAt: now });
    return interest;
  });

  if (answeredInterest !== null && response === 'accepted') await notifyMatch(context, answeredInterest);
  return {};
};
