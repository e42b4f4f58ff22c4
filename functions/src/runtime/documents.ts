import { DomainError } from '@engawa/core';
import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  Timestamp,
  Transaction,
  WithFieldValue,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

type StoredValue<Value> =
  Extract<Value, { toMillis(): number }> extends never ? Value : Date | Timestamp | Extract<Value, null>;

/** The fields to write for a document of `Schema`: no `id`, and instants as dates. Use it with `satisfies`. */
export type StoredFields<Schema extends z.ZodType> = WithFieldValue<{
  [Field in keyof z.input<Schema> as Exclude<Field, 'id'>]: StoredValue<z.input<Schema>[Field]>;
}>;

/** Returns null for a missing document, and for a malformed one after logging its path and fields. */
export function parseDocument<Output>(snapshot: DocumentSnapshot, schema: z.ZodType<Output>): Output | null {
  if (!snapshot.exists) return null;
  const result = schema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (result.success) return result.data;
  const invalidFields = result.error.issues.map((issue) => issue.path.join('.'));
  logger.warn('Skipped a malformed document', { path: snapshot.ref.path, invalidFields });
  return null;
}

export async function findDocument<Output>(
  reference: DocumentReference,
  schema: z.ZodType<Output>,
  transaction?: Transaction,
): Promise<Output | null> {
  return parseDocument(await (transaction ? transaction.get(reference) : reference.get()), schema);
}

/** Like `findDocument`, but fails with `not_found`. */
export async function requireDocument<Output>(
  reference: DocumentReference,
  schema: z.ZodType<Output>,
  transaction?: Transaction,
): Promise<Output> {
  const document = await findDocument(reference, schema, transaction);
  if (document === null) throw new DomainError('not_found', `${reference.path} is missing or malformed`);
  return document;
}

export async function listDocuments<Output>(
  query: Query,
  schema: z.ZodType<Output>,
  transaction?: Transaction,
): Promise<Output[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.flatMap((document) => parseDocument(document, schema) ?? []);
}
