import type { Message } from '@engawa/core';
import { doc, getDocFromServer, serverTimestamp, setDoc } from 'firebase/firestore';
import type { Backend } from '../backend';

type NewMessage = Pick<Message, 'id' | 'senderId' | 'senderRole' | 'body' | 'imageKey'>;

/** Resolves when the server has the message. If the network drops, the SDK sends it on reconnecting. */
export async function writeMessage(
  backend: Backend,
  threadId: string,
  { id, ...fields }: NewMessage,
): Promise<void> {
  const reference = doc(backend.firestore, `threads/${threadId}/messages/${id}`);
  try {
    await setDoc(reference, { ...fields, sentAt: serverTimestamp() });
  } catch (error) {
    // A message is written once, so the rules also refuse a repeat whose first acknowledgement was lost.
    if (!(await getDocFromServer(reference)).exists()) throw error;
  }
}
