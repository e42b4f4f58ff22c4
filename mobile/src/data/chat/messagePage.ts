import { type Message, messageSchema } from '@engawa/core';
import {
  collection,
  documentId,
  type Firestore,
  limit,
  orderBy,
  query,
  type Query,
  type QueryDocumentSnapshot,
  startAfter,
  Timestamp,
} from 'firebase/firestore';
import { parseDocument } from '../documents';

export interface LoadedMessage extends Message {
  /** The SDK still holds the write, and `sentAt` is the device's estimate. */
  isPending: boolean;
}

export interface MessagePage {
  /** Oldest first. */
  messages: LoadedMessage[];
  hasOlder: boolean;
}

export type MessageCursor = Pick<Message, 'id' | 'sentAt'>;

/** The newest `pageSize` messages of the thread, or those before `cursor`. */
export function buildPageQuery(
  firestore: Firestore,
  threadId: string,
  pageSize: number,
  cursor?: MessageCursor,
): Query {
  return query(
    collection(firestore, `threads/${threadId}/messages`),
    orderBy('sentAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursor ? [startAfter(Timestamp.fromMillis(cursor.sentAt), cursor.id)] : []),
    limit(pageSize),
  );
}

export function parsePage(snapshots: QueryDocumentSnapshot[], pageSize: number): MessagePage {
  const messages = snapshots.flatMap((snapshot) => {
    const message = parseDocument(snapshot, messageSchema);
    return message ? { ...message, isPending: snapshot.metadata.hasPendingWrites } : [];
  });
  return { messages: messages.reverse(), hasOlder: snapshots.length === pageSize };
}

/**
 * Keeps the messages that newer ones have pushed out of the listener's limit. When the two pages share no
 * message, others may lie between them, so only `latestPage` is kept.
 */
export function extendPage(previousPage: MessagePage, latestPage: MessagePage): MessagePage {
  const overlapIndex = previousPage.messages.findIndex(({ id }) => id === latestPage.messages[0]?.id);
  if (overlapIndex === -1) return latestPage;
  return {
    messages: [...previousPage.messages.slice(0, overlapIndex), ...latestPage.messages],
    hasOlder: previousPage.hasOlder,
  };
}
