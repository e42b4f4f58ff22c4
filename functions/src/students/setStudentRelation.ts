import type { StudentRelations } from '@engawa/core';
import {
  type DocumentData,
  type DocumentReference,
  FieldValue,
  type SetOptions,
} from 'firebase-admin/firestore';
import type { ServerContext } from '../runtime/ServerContext';

/** A batch or a transaction. */
interface AtomicWriter {
  set(reference: DocumentReference, fields: DocumentData, options: SetOptions): unknown;
}

interface RelationChange {
  studentId: string;
  field: keyof StudentRelations;
  targetId: string;
  isRelated: boolean;
}

/** `writer` must also write or delete the block or the reservation. */
export function setStudentRelation(
  { firestore }: ServerContext,
  writer: AtomicWriter,
  { studentId, field, targetId, isRelated }: RelationChange,
): void {
  const change = isRelated ? FieldValue.arrayUnion(targetId) : FieldValue.arrayRemove(targetId);
  writer.set(firestore.doc(`studentRelations/${studentId}`), { [field]: change }, { merge: true });
}
