import {
  getSideReadAt,
  messageSchema,
  readStateSchema,
  type Role,
  summarizeMessage,
  threadSchema,
} from '@engawa/core';
import { type CollectionReference, FieldValue, Timestamp } from 'firebase-admin/firestore';
import { listDocuments, parseDocument } from '../runtime/documents';
import { retryOnContention } from '../runtime/retryOnContention';
import type { ServerContext } from '../runtime/ServerContext';

async function countMessagesAfter(
  messages: CollectionReference,
  senderRole: Role,
  readAt: number,
): Promise<number> {
  const snapshot = await messages
    .where('senderRole', '==', senderRole)
    // `readAt` is in whole milliseconds, and a timestamp can have a fraction of one.
    .where('sentAt', '>=', Timestamp.fromMillis(readAt + 1))
    .count()
    .get();
  return snapshot.data().count;
}

/**
 * Triggers run at least once and in any order, so the last message and the unread counts are recomputed
 * from the messages and read states.
 */
export function refreshThreadSummary(context: ServerContext, threadId: string): Promise<void> {
  const reference = context.firestore.doc(`threads/${threadId}`);
  const messages = reference.collection('messages');

  return retryOnContention(async () => {
    const snapshot = await reference.get();
    const thread = parseDocument(snapshot, threadSchema);
    if (thread === null) return;

    const [[lastMessage], readStates] = await Promise.all([
      listDocuments(messages.orderBy('sentAt', 'desc').limit(1), messageSchema),
      listDocuments(reference.collection('readStates'), readStateSchema),
    ]);
    const [studentUnreadCount, companyUnreadCount] = await Promise.all([
      countMessagesAfter(messages, 'recruiter', getSideReadAt(readStates, thread.studentId, 'student')),
      countMessagesAfter(messages, 'student', getSideReadAt(readStates, thread.studentId, 'recruiter')),
    ]);
    await reference.update(
      {
        studentUnreadCount,
        companyUnreadCount,
        ...(lastMessage && {
          lastMessage: summarizeMessage(lastMessage),
          lastMessageAt: new Date(lastMessage.sentAt),
        }),
        // A write that changes nothing keeps `updateTime`, and would not stop a slower run with older data.
        summarizedAt: FieldValue.serverTimestamp(),
      },
      { lastUpdateTime: snapshot.updateTime },
    );
  });
}
