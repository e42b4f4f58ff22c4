import { DomainError, hasOfferBasics } from '@engawa/core';
import { millisecondsInDay } from 'date-fns/constants';
import { sendNotification } from '../notifications/sendNotification';
import { consumeRateLimit, type RateLimit } from '../runtime/consumeRateLimit';
import type { CallableHandler } from '../runtime/createCallable';
import { requireStudent } from '../runtime/requireCaller';
import { createInterest } from './createInterest';
import { requireReachablePair } from './requireReachablePair';

const WANT_TO_TALK_RATE_LIMIT: RateLimit = { name: 'wantToTalk', maxCount: 50, windowMs: millisecondsInDay };

export const sendWantToTalk: CallableHandler<'sendWantToTalk'> = async (
  context,
  caller,
  { companyId, message },
) => {
  const { id: studentId } = await requireStudent(context, caller);
  await consumeRateLimit(context, WANT_TO_TALK_RATE_LIMIT, studentId);

  const { studentName } = await context.firestore.runTransaction(async (transaction) => {
    const profile = await requireReachablePair(context, transaction, { companyId, studentId });
    if (!hasOfferBasics(profile)) {
      throw new DomainError('profile_incomplete', `student ${studentId} lacks fullName, school or gradYear`);
    }
    return createInterest(context, transaction, {
      companyId,
      studentId,
      senderId: studentId,
      senderRole: 'student',
      message,
    });
  });

  await sendNotification(context, { companyId }, { kind: 'want_to_talk', studentName });
  return {};
};
