import { DomainError, isProfileDiscoverable } from '@engawa/core';
import { sendNotification } from '../notifications/sendNotification';
import type { CallableHandler } from '../runtime/createCallable';
import { requireRecruiter } from '../runtime/requireCaller';
import { retryOnContention } from '../runtime/retryOnContention';
import { consumeOfferQuota } from './consumeOfferQuota';
import { createInterest } from './createInterest';
import { requireReachablePair } from './requireReachablePair';

export const sendOffer: CallableHandler<'sendOffer'> = async (context, caller, { studentId, message }) => {
  const { id: senderId, companyId } = await requireRecruiter(context, caller);

  const { companyName } = await retryOnContention(() =>
    context.firestore.runTransaction(async (transaction) => {
      const profile = await requireReachablePair(context, transaction, { companyId, studentId });
      if (!isProfileDiscoverable(profile)) {
        throw new DomainError('student_unavailable', `student ${studentId} is not discoverable`);
      }
      const pair = await createInterest(context, transaction, {
        companyId,
        studentId,
        senderId,
        senderRole: 'recruiter',
        message,
      });
      await consumeOfferQuota(context, transaction, companyId);
      return pair;
    }),
  );

  await sendNotification(context, { studentId }, { kind: 'offer', companyName });
  return {};
};
