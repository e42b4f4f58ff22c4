import { mock } from 'node:test';
import { sum, sumBy } from 'es-toolkit';
import { Firestore, Query } from 'firebase-admin/firestore';

/** Counts as Firestore bills: a read for each document, and one for a query without results. */
export async function countServerReads<Result>(task: () => Promise<Result>) {
  // DocumentReference.get calls getAll.
  const getAll = mock.method(Firestore.prototype, 'getAll');
  const queryGet = mock.method(Query.prototype, 'get');
  try {
    const result = await task();
    const querySizes = await Promise.all(queryGet.mock.calls.map(async (call) => (await call.result!).size));
    const documentCount = sumBy(getAll.mock.calls, (call) => call.arguments.length);
    return { result, readCount: documentCount + sum(querySizes.map((size) => Math.max(1, size))) };
  } finally {
    mock.reset();
  }
}
