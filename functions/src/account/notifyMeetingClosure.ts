import { buildThreadId, type Meeting } from '@engawa/core';
import { sendNotification } from '../notifications/sendNotification';
import type { ServerContext } from '../runtime/ServerContext';

/** Tells both sides when the server cancels a confirmed meeting, so that nobody goes to it. */
export async function notifyMeetingClosure(
  context: ServerContext,
  before: Meeting,
  after: Meeting,
): Promise<void> {
  if (before.status !== 'confirmed' || after.closureReason === null) return;
  const { companyId, companyName, studentId, studentName } = after;
  const cancellation = {
    kind: 'meeting',
    change: 'cancelled',
    threadId: buildThreadId(companyId, studentId),
  } as const;
  const sourceId = `meetings/${after.id}`;
  await Promise.all([
    sendNotification(context, { studentId }, { ...cancellation, counterpartName: companyName }, sourceId),
    sendNotification(context, { companyId }, { ...cancellation, counterpartName: studentName }, sourceId),
  ]);
}
