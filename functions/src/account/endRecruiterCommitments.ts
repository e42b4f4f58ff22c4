import { isMeetingActive } from '@engawa/core';
import { listRecruiterMeetings } from '../meetings/meetingDocuments';
import type { ServerContext } from '../runtime/ServerContext';

/** Ends one recruiter's pending offers and active meetings. Their colleagues keep the threads. */
export function endRecruiterCommitments(context: ServerContext, recruiterId: string): Promise<void> {
  const { firestore } = context;
  const offerQuery = firestore
    .collection('interests')
    .where('senderId', '==', recruiterId)
    .where('status', '==', 'pending');
  const closureReason = 'recruiter_unavailable';

  return firestore.runTransaction(async (transaction) => {
    const offers = await transaction.get(offerQuery.select());
    const meetings = await listRecruiterMeetings(context, transaction, recruiterId);
    for (const { ref } of offers.docs) transaction.update(ref, { status: 'expired', closureReason });
    for (const { id } of meetings.filter((meeting) => isMeetingActive(meeting, context.getNow().getTime()))) {
      transaction.update(firestore.doc(`meetings/${id}`), { status: 'cancelled', closureReason });
    }
  });
}
