import {
  type DocumentReference,
  onSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
  type Unsubscribe,
} from 'firebase/firestore';
import type { z } from 'zod';
import { parseDocument } from './documents';

// Without metadata changes, the server's confirmation of a snapshot from the SDK's cache would not be reported.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** The SDK's cache starts empty or partial, so its snapshots must not replace what the device has saved. */
function skipUntilSynced<Snapshot extends { metadata: SnapshotMetadata }>(
  onSyncedSnapshot: (snapshot: Snapshot) => void,
): (snapshot: Snapshot) => void {
  let isSynced = false;
  return (snapshot) => {
    isSynced ||= !snapshot.metadata.fromCache;
    if (isSynced) onSyncedSnapshot(snapshot);
  };
}

export function listenToDocument<Output>(
  reference: DocumentReference,
  schema: z.ZodType<Output>,
  onData: (document: Output | null) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    skipUntilSynced((snapshot) => onData(parseDocument(snapshot, schema))),
    onError,
  );
}

export function listenToQuery(
  documentQuery: Query,
  onData: (snapshot: QuerySnapshot) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  return onSnapshot(documentQuery, LISTEN_OPTIONS, skipUntilSynced(onData), onError);
}
