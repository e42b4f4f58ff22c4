import { buildThreadId } from '@engawa/core';
import { compact, forEachAsync, groupBy } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { refreshThreadSummary } from '../chat/refreshThreadSummary';
import type { ServerContext } from '../runtime/ServerContext';
import { updateDocuments } from './bulkWrites';
import { getMessageThreadId, listSentMessages } from './listSentMessages';
import { deleteFiles } from './storedFiles';

const CONCURRENT_THREAD_COUNT = 5;

async function eraseThreadMessages(
  context: ServerContext,
  threadId: string,
  messages: QueryDocumentSnapshot[],
): Promise<void> {
  // A meeting's message holds no text, and shows its card to the other side.
  const writtenMessages = messages.filter(
    (message) => !message.get('meetingEvent') && !message.get('isDeleted'),
  );
  // Files first: once `imageKey` is cleared, a retry could not find them.
  await deleteFiles(
    context,
    compact(writtenMessages.map((message) => message.get('imageKey') as string | null)),
  );
  await updateDocuments(writtenMessages, { body: '', imageKey: null, isDeleted: true });
  await refreshThreadSummary(context, threadId);
}

export async function eraseSentMessages(context: ServerContext, userId: string): Promise<void> {
  const sentMessages = await listSentMessages(context, userId);
  await forEachAsync(
    Object.entries(groupBy(sentMessages, getMessageThreadId)),
    ([threadId, messages]) => eraseThreadMessages(context, threadId, messages),
    { concurrency: CONCURRENT_THREAD_COUNT },
  );
}

/** Erases the message of each offer or Want to talk, and its copy in the thread that it started. */
export async function eraseSentInterests({ firestore }: ServerContext, userId: string): Promise<void> {
  const { docs } = await firestore
    .collection('interests')
    .where('senderId', '==', userId)
    .select('companyId', 'studentId')
    .get();
  await updateDocuments(docs, { message: '' });
  await forEachAsync(
    docs,
    async (interest) => {
      const threadId = buildThreadId(String(interest.get('companyId')), String(interest.get('studentId')));
      const thread = await firestore.doc(`threads/${threadId}`).get();
      const isCopy = thread.get('origin.senderId') === userId && thread.get('origin.kind') !== 'interview';
      if (isCopy) await thread.ref.update({ 'origin.text': '' });
    },
    { concurrency: CONCURRENT_THREAD_COUNT },
  );
}
