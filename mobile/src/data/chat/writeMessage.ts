import type { Message } from '@engawa/core';
import { doc, type Firestore, getDocFromServer, serverTimestamp, setDoc } from 'firebase/firestore';

type NewMessage = Pick<Message, 'id' | 'senderId' | 'senderRole' | 'body' | 'imageKey'>;

/** Resolves when the server has the message. If the network drops, the SDK sends it on reconnecting. */
export async function writeMessage(
  firestore: Firestore,
  threadId: string,
  { id, ...fields }: NewMessage,
): Promise<void> {
  const reference = doc(firestore, `threads/${threadId}/messages/${id}`);
  try {
    await setDoc(reference, { ...fields, sentAt: serverTimestamp() });
  } catch (error) {
    // A message is written once, so the rules also refuse a repeat whose first acknowledgement was lost.
    if (!(await getDocFromServer(reference)).exists()) throw error;
  }
}
