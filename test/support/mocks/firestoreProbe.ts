// `firebase/firestore`, with every read recorded in requestLog.
import type * as Firestore from 'firebase/firestore';
import { recordRequest } from '../requestLog';

type Target = Firestore.Query | Firestore.DocumentReference;
type Snapshot = Firestore.QuerySnapshot | Firestore.DocumentSnapshot;

const firestore = jest.requireActual('firebase/firestore');
const openSubscriptions = new Set<{ target: Target }>();

/** Firestore bills one read for a query without results. */
function countReads(snapshot: Snapshot) {
  return 'size' in snapshot ? Math.max(1, snapshot.size) : 1;
}

function isListenedTo(target: Target) {
  const isEqual = target.type === 'document' ? firestore.refEqual : firestore.queryEqual;
  return [...openSubscriptions].some((listener) => isEqual(listener.target, target));
}

function recordListener(
  target: Target,
  options: object,
  onNext: (snapshot: Snapshot) => void,
  onError: unknown,
) {
  // The SDK serves equal listeners with one request.
  const recordResponse = isListenedTo(target) ? undefined : recordRequest();
  const listener = { target };
  openSubscriptions.add(listener);
  function handleSnapshot(snapshot: Snapshot) {
    if (!snapshot.metadata.fromCache) recordResponse?.(countReads(snapshot));
    onNext(snapshot);
  }
  const stopListening = firestore.onSnapshot(target, options, handleSnapshot, onError);
  return () => {
    recordResponse?.(0);
    openSubscriptions.delete(listener);
    stopListening();
  };
}

function recordReads(fetchSnapshot: (target: Target) => Promise<Snapshot>) {
  return async (target: Target) => {
    const recordResponse = recordRequest();
    const snapshot = await fetchSnapshot(target);
    recordResponse(countReads(snapshot));
    return snapshot;
  };
}

export const firestoreProbe = {
  ...firestore,
  onSnapshot: recordListener,
  getDocFromServer: recordReads(firestore.getDocFromServer),
  getDocsFromServer: recordReads(firestore.getDocsFromServer),
  setDoc: jest.fn(firestore.setDoc),
};

export function getListenerCount() {
  return openSubscriptions.size;
}
