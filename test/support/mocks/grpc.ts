// During concurrent commits the Firestore emulator can report a document as missing at time T, and only then
// send its creation at a time before T. The SDK discards that as outdated, and never shows the document.
// Backdating those reports keeps the creation the newer of the two. Firestore itself sends them in order.
import type * as Grpc from '@grpc/grpc-js';

interface Timestamp {
  seconds: string;
  nanos: number;
}

interface ListenResponse {
  targetChange?: { targetIds: number[]; readTime: Timestamp | null };
  documentChange?: { document: { name: string } };
  documentDelete?: { document: string; readTime: Timestamp | null };
}

const BACKDATE_SECONDS = 60;
const grpc = jest.requireActual<typeof Grpc>('@grpc/grpc-js');
const receivedDocumentNames = new Set<string>();
// The SDK dates a deletion by the snapshot that follows it, so no snapshot is backdated past a real deletion.
let lastDeletionTime: Timestamp = { seconds: '0', nanos: 0 };

function backdateTimestamp(timestamp: Timestamp | null) {
  if (!timestamp) return;
  const seconds = Number(timestamp.seconds) - BACKDATE_SECONDS;
  Object.assign(
    timestamp,
    seconds > Number(lastDeletionTime.seconds) ? { seconds: String(seconds) } : lastDeletionTime,
  );
}

function backdateAbsence(response: ListenResponse) {
  const { targetChange, documentChange, documentDelete } = response;
  if (documentChange) receivedDocumentNames.add(documentChange.document.name);
  // A change without target IDs is a snapshot of every target, missing documents included.
  if (targetChange?.targetIds.length === 0) backdateTimestamp(targetChange.readTime);
  if (documentDelete?.readTime) {
    if (receivedDocumentNames.has(documentDelete.document)) lastDeletionTime = documentDelete.readTime;
    else backdateTimestamp(documentDelete.readTime);
  }
  return response;
}

function loadPackageDefinition(definition: Grpc.PackageDefinition) {
  const listenMethod = (definition['google.firestore.v1.Firestore'] as Grpc.ServiceDefinition).Listen!;
  const { responseDeserialize } = listenMethod;
  listenMethod.responseDeserialize = (bytes) => backdateAbsence(responseDeserialize(bytes));
  return grpc.loadPackageDefinition(definition);
}

module.exports = { ...grpc, loadPackageDefinition };
