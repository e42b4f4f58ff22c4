import { interestSchema } from '@engawa/core';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { createCallable } from '../runtime/createCallable';
import { DAILY_SCHEDULE } from '../runtime/dailySchedule';
import { parseDocument } from '../runtime/documents';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { expireInterests } from './expireInterests';
import { respondToInterest } from './respondToInterest';
import { sendOffer } from './sendOffer';
import { sendWantToTalk } from './sendWantToTalk';
import { refreshReplyTimes, updateReplyTime } from './updateReplyTime';

export function createInterestFunctions(context: ServerContext): FunctionTable {
  return {
    sendWantToTalk: createCallable(context, 'sendWantToTalk', sendWantToTalk),
    sendOffer: createCallable(context, 'sendOffer', sendOffer),
    respondToInterest: createCallable(context, 'respondToInterest', respondToInterest),
    updateReplyTime: onDocumentUpdated('interests/{interestId}', async ({ data }) => {
      const interest = data && parseDocument(data.after, interestSchema);
      // A rename rewrites every interest of the company, and changes no reply time.
      if (interest?.direction === 'want_to_talk' && interest.status !== data?.before.get('status')) {
        await updateReplyTime(context, interest.companyId);
      }
    }),
    expireInterests: onSchedule(DAILY_SCHEDULE, () => expireInterests(context)),
    refreshReplyTimes: onSchedule(DAILY_SCHEDULE, () => refreshReplyTimes(context)),
  };
}
