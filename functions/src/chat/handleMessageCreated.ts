import { type Message, messageSchema, type PushNotification, type Thread, threadSchema } from '@engawa/core';
import { sendNotification } from '../notifications/sendNotification';
import { findDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import { copyRecruiterToThread } from '../staff/recruiterCopies';
import { refreshThreadSummary } from './refreshThreadSummary';

function buildNotification(thread: Thread, message: Message): PushNotification {
  const senderName = message.senderRole === 'student' ? thread.studentName : thread.companyName;
  return message.meetingEvent
    ? {
        kind: 'meeting',
        threadId: thread.id,
        counterpartName: senderName,
        change: message.meetingEvent.status,
      }
    : { kind: 'message', threadId: thread.id, senderName, text: message.body };
}

/** Updates the thread's summary and recruiters, and notifies the side that did not send the message. */
export async function handleMessageCreated(
  context: ServerContext,
  threadId: string,
  messageId: string,
): Promise<void> {
  await refreshThreadSummary(context, threadId);

  const [thread, message] = await Promise.all([
    findDocument(context.firestore.doc(`threads/${threadId}`), threadSchema),
    findDocument(context.firestore.doc(`threads/${threadId}/messages/${messageId}`), messageSchema),
  ]);
  if (thread === null || message === null) return;
  if (message.senderRole === 'recruiter' && !(message.senderId in thread.recruiterProfiles)) {
    await copyRecruiterToThread(context, threadId, message.senderId);
  }
  // A late trigger can follow a block or a deletion.
  if (!thread.isOpen || message.isDeleted) return;

  const recipient =
    message.senderRole === 'student' ? { companyId: thread.companyId } : { studentId: thread.studentId };
  await sendNotification(context, recipient, buildNotification(thread, message), `${threadId}/${messageId}`);
}
