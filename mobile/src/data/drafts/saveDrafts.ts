import { getErrorReason } from '@engawa/core';
import { uniqWith } from 'es-toolkit/array';
import { retry } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { type Draft, getDraft, updateDraft, useDraftStore } from '../../stores/draftStore';
import type { Backend } from '../backend';
import { isRetryableError } from '../useAction';
import { commitDraft, type SavableDraft } from './commitDraft';

// A transaction fails when any other write to its document comes between its read and its commit.
const RETRY_OPTIONS = { retries: 2, delay: 300, shouldRetry: isRetryableError };
/** Bounds the stored draft during an outage. An older save that did commit is shown as a conflict. */
const MAX_UNCONFIRMED_SAVE_COUNT = 10;

export function isSavableDraft(draft: Draft | undefined): draft is SavableDraft {
  return draft?.status === 'pending' && draft.fields !== null && draft.target !== null;
}

async function saveDraft(backend: Backend, draftKey: string): Promise<void> {
  const draft = getDraft(draftKey);
  if (!isSavableDraft(draft)) return;
  const unconfirmedSaves = uniqWith([...(draft.unconfirmedSaves ?? []), draft.fields], isEqual);
  updateDraft(draftKey, { unconfirmedSaves: unconfirmedSaves.slice(-MAX_UNCONFIRMED_SAVE_COUNT) });
  try {
    const { isConflict, revision } = await retry(() => commitDraft(backend, draft), RETRY_OPTIONS);
    const isEditedSince = getDraft(draftKey)?.values !== draft.values;
    const outcome: Partial<Draft> = isConflict
      ? { status: 'conflict', conflictRevision: revision }
      : { status: isEditedSince ? 'pending' : 'saved', baseRevision: revision };
    updateDraft(draftKey, { ...outcome, unconfirmedSaves: undefined });
  } catch (error) {
    updateDraft(draftKey, { status: 'failed', failureReason: getErrorReason(error) });
  }
}

/** One at a time, because the sections of a résumé share a document. */
export async function saveDrafts(backend: Backend): Promise<void> {
  for (const draftKey of Object.keys(useDraftStore.getState().drafts)) await saveDraft(backend, draftKey);
}
