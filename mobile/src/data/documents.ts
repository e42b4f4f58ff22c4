import { DomainError } from '@engawa/core';
import {
  type DocumentReference,
  type DocumentSnapshot,
  getDocFromServer,
  getDocsFromServer,
  type Query,
  type QueryDocumentSnapshot,
  runTransaction,
  type Transaction,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { Backend } from './backend';
import { sendRequest } from './sendRequest';

/** Returns null for a missing document, and for a malformed one after logging its path and fields. */
export function parseDocument<Output>(snapshot: DocumentSnapshot, schema: z.ZodType<Output>): Output | null {
  if (!snapshot.exists()) return null;
  const result = schema.safeParse({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id });
  if (result.success) return result.data;
  const invalidFields = result.error.issues.map((issue) => issue.path.join('.'));
  console.warn(`skipped malformed document ${snapshot.ref.path}: ${invalidFields.join(', ')}`);
  return null;
}

export async function requireDocument<Output>(
  transaction: Transaction,
  reference: DocumentReference,
  schema: z.ZodType<Output>,
): Promise<Output> {
  const document = parseDocument(await transaction.get(reference), schema);
  if (document === null) throw new DomainError('not_found', `${reference.path} is missing or malformed`);
  return document;
}

export function parseDocuments<Output>(
  snapshots: QueryDocumentSnapshot[],
  schema: z.ZodType<Output>,
): Output[] {
  return snapshots.flatMap((snapshot) => parseDocument(snapshot, schema) ?? []);
}

export async function fetchDocument<Output>(
  reference: DocumentReference,
  schema: z.ZodType<Output>,
): Promise<Output | null> {
  return parseDocument(await sendRequest(() => getDocFromServer(reference)), schema);
}

/** Reads from the server only: offline, the SDK's empty cache would replace a saved list. */
export async function fetchSnapshots(documentQuery: Query): Promise<QueryDocumentSnapshot[]> {
  return (await sendRequest(() => getDocsFromServer(documentQuery))).docs;
}

export async function fetchDocuments<Output>(
  documentQuery: Query,
  schema: z.ZodType<Output>,
): Promise<Output[]> {
  return parseDocuments(await fetchSnapshots(documentQuery), schema);
}

/** Commits now or fails. `setDoc` and `updateDoc` would instead wait for the network, unseen by the user. */
export function commitWrite<Result>(
  backend: Backend,
  writeDocuments: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return sendRequest(() =>
    runTransaction(backend.firestore, async (transaction) => writeDocuments(transaction), { maxAttempts: 1 }),
  );
}
