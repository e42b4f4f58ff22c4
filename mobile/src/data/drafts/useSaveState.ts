import { useIsOnline } from '../../hooks/useIsOnline';
import { type Draft, useDraftStore } from '../../stores/draftStore';

export type SaveState = 'saved' | 'saving' | 'offline' | 'invalid' | 'failed' | 'conflict' | 'deviceOnly';

function getSaveState(draft: Draft | undefined, isOnline: boolean): SaveState {
  if (draft === undefined || draft.status === 'saved') return 'saved';
  if (draft.target === null) return 'deviceOnly';
  if (draft.status === 'conflict') return 'conflict';
  if (draft.fields === null) return 'invalid';
  if (!isOnline) return 'offline';
  return draft.status === 'failed' ? 'failed' : 'saving';
}

export function useSaveState(draftKey: string): SaveState {
  const isOnline = useIsOnline();
  return useDraftStore(({ drafts }) => getSaveState(drafts[draftKey], isOnline));
}

/** True when the server lacks the draft and no save is in progress. */
export function isUnsaved(saveState: SaveState): boolean {
  return saveState !== 'saved' && saveState !== 'saving';
}
