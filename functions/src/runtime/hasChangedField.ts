import type { Change, DocumentSnapshot } from 'firebase-functions/firestore';

/** For fields that hold primitive values. */
export function hasChangedField(change: Change<DocumentSnapshot> | undefined, fields: string[]): boolean {
  return fields.some((field) => change?.before.get(field) !== change?.after.get(field));
}
