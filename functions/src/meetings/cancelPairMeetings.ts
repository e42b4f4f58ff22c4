import { type ClosureReason, isMeetingActive, type Meeting, meetingSchema, type Pair } from '@engawa/core';
import { parseDocument } from '../runtime/documents';
import { retryOnContention } from '../runtime/retryOnContention';
import type { ServerContext } from '../runtime/ServerContext';

/**
 * Cancels the pair's active meetings. It adds no message, because the closed thread gives the reason.
 * Close the thread first, so that no meeting is proposed after the query.
 */
export function cancelPairMeetings(
  context: ServerContext,
  { companyId, studentId }: Pick<Pair, 'companyId' | 'studentId'>,
  closureReason: ClosureReason,
): Promise<void> {
  const query = context.firestore
    .collection('meetings')
    .where('companyId', '==', companyId)
    .where('studentId', '==', studentId);
  const fields = { status: 'cancelled', closureReason } satisfies Partial<Meeting>;
  // Not a transaction: a deletion runs this for many pairs at once, and their query locks would conflict.
  return retryOnContention(async () => {
    for (const snapshot of (await query.get()).docs) {
      const meeting = parseDocument(snapshot, meetingSchema);
      if (meeting && isMeetingActive(meeting, context.getNow().getTime())) {
        await snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime });
      }
    }
  });
}
