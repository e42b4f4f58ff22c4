import { useDraftStore } from './draftStore';
import { useMessageDraftStore } from './messageDraftStore';
import { useOutboxStore } from './outboxStore';
import { useUploadStore } from './uploadStore';

/** Whether the device holds a draft, a message or a file that a logout would discard. */
export function hasUnsentWork(): boolean {
  return (
    Object.values(useDraftStore.getState().drafts).some(({ status }) => status !== 'saved') ||
    Object.keys(useMessageDraftStore.getState().drafts).length > 0 ||
    useOutboxStore.getState().entries.length > 0 ||
    useUploadStore.getState().uploads.length > 0
  );
}
