import { DomainError } from '@engawa/core';
import { isEqual } from 'es-toolkit/predicate';
import { doc, type DocumentSnapshot, serverTimestamp } from 'firebase/firestore';
import type { Draft, DraftFields } from '../../stores/draftStore';
import type { Backend } from '../backend';
import { commitWrite } from '../documents';

export type SavableDraft = Draft & { fields: DraftFields; target: NonNullable<Draft['target']> };

export interface CommitResult {
  isConflict: boolean;
  /** The stored revision afterwards. */
  revision: number;
}

function hasFields(snapshot: DocumentSnapshot, fields: DraftFields): boolean {
  return Object.entries(fields).every(([name, value]) => isEqual(snapshot.get(name), value));
}

/** Writes the draft's own fields, unless another device has saved different ones since `baseRevision`. */
export function commitDraft(backend: Backend, draft: SavableDraft): Promise<CommitResult> {
  const { path, revisionField } = draft.target;
  const reference = doc(backend.firestore, path);
  return commitWrite(backend, async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists()) throw new DomainError('not_found', `draft target ${path} is missing`);
    const storedRevision = Number(snapshot.get(revisionField) ?? 0);
    if (hasFields(snapshot, draft.fields)) return { isConflict: false, revision: storedRevision };
    const isOwnSave = draft.unconfirmedSaves?.some((fields) => hasFields(snapshot, fields));
    if (storedRevision !== draft.baseRevision && !isOwnSave) {
      return { isConflict: true, revision: storedRevision };
    }
    const revision = storedRevision + 1;
    transaction.update(reference, {
      ...draft.fields,
      [revisionField]: revision,
      updatedAt: serverTimestamp(),
    });
    return { isConflict: false, revision };
  });
}
