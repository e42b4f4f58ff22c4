import { type DraftFields, selectCurrentDraft, useDraftStore } from '../../stores/draftStore';

/** The draft's valid fields, to show in place of those of a document at `storedRevision`. */
export function useDraftedFields<Fields extends DraftFields>(
  draftKey: string,
  storedRevision: number,
): Fields | null {
  return useDraftStore(
    ({ drafts }) => (selectCurrentDraft(drafts[draftKey], storedRevision)?.fields ?? null) as Fields | null,
  );
}
