import { type ClosureReason, isMeetingActive, type Meeting, meetingSchema, type Pair } from '@engawa/core';
import { listDocuments } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';

/** Cancels the pair's active meetings. It adds no message, because the closed thread gives the reason. */
export function cancelPairMeetings(
  context: ServerContext,
  { companyId, studentId }: Pick<Pair, 'companyId' | 'studentId'>,
  closureReason: ClosureReason,
): Promise<void> {
  const collection = context.firestore.collection('meetings');
  const query = collection.where('companyId', '==', companyId).where('studentId', '==', studentId);
  return context.firestore.runTransaction(async (transaction) => {
    const meetings = await listDocuments(query, meetingSchema, transaction);
    for (const { id } of meetings.filter((meeting) => isMeetingActive(meeting, context.getNow().getTime()))) {
      transaction.update(collection.doc(id), {
        status: 'cancelled',
        closureReason,
      } satisfies Partial<Meeting>);
    }
  });
}
