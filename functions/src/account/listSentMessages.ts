import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from '../runtime/ServerContext';

/** Covers the threads of every company that a recruiter has belonged to. */
export async function listSentMessages(
  { firestore }: ServerContext,
  userId: string,
): Promise<QueryDocumentSnapshot[]> {
  return (await firestore.collectionGroup('messages').where('senderId', '==', userId).get()).docs;
}

export function getMessageThreadId(message: QueryDocumentSnapshot): string {
  const [, threadId = ''] = message.ref.path.split('/');
  return threadId;
}
