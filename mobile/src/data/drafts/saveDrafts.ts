import { getErrorReason } from '@engawa/core';
import { retry } from 'es-toolkit/function';
import { type Draft, getDraft, updateDraft, useDraftStore } from '../../stores/draftStore';
import type { Backend } from '../backend';
import { isRetryableError } from '../useAction';
import { commitDraft, type SavableDraft } from './commitDraft';

// A transaction fails when any other write to its document comes between its read and its commit.
const RETRY_OPTIONS = { retries: 2, delay: 300, shouldRetry: isRetryableError };

export function isSavableDraft(draft: Draft | undefined): draft is SavableDraft {
  return draft?.status === 'pending' && draft.fields !== null && draft.target !== null;
}

async function saveDraft(backend: Backend, draftKey: string): Promise<void> {
  const draft = getDraft(draftKey);
  if (!isSavableDraft(draft)) return;
  updateDraft(draftKey, { sentFields: draft.fields });
  try {
    const { isConflict, revision } = await retry(() => commitDraft(backend, draft), RETRY_OPTIONS);
    const isEditedSince = getDraft(draftKey)?.values !== draft.values;
    const outcome: Partial<Draft> = isConflict
      ? { status: 'conflict', conflictRevision: revision }
      : { status: isEditedSince ? 'pending' : 'saved', baseRevision: revision };
    updateDraft(draftKey, { ...outcome, sentFields: undefined });
  } catch (error) {
    updateDraft(draftKey, { status: 'failed', failureReason: getErrorReason(error) });
  }
}

/** One at a time, because the sections of a résumé share a document. */
export async function saveDrafts(backend: Backend): Promise<void> {
  for (const draftKey of Object.keys(useDraftStore.getState().drafts)) await saveDraft(backend, draftKey);
}
