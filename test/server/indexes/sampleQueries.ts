import type { Firestore as ServerFirestore, Query } from 'firebase-admin/firestore';
import { collection, type Firestore, orderBy, query, where } from 'firebase/firestore';

// The input of extractQueries.test.ts. Nothing calls these functions.

export function buildServerQuery(firestore: ServerFirestore, ownerField: 'authorId' | 'editorId') {
  const notes = firestore.collection('notes').where(ownerField, '==', 'user');
  return notes.where('dueAt', '>', 0).limit(1);
}

export function buildAppQuery(firestore: Firestore, isPinned: boolean) {
  const filters = isPinned ? [where('isPinned', '==', true)] : [];
  return query(collection(firestore, 'memos'), ...filters, orderBy('body', 'desc'));
}

export function buildUntraceableQuery(baseQuery: Query) {
  return baseQuery.orderBy('title');
}
