import { WRITING_TOPICS } from '@engawa/core';
import { doc } from 'firebase/firestore';
import { useServices } from '../../services/useServices';
import { discardDraft } from '../../stores/draftStore';
import { useStudentSession } from '../auth/useSession';
import { commitWrite } from '../documents';
import { type Action, type ActionOptions, useAction } from '../useAction';
import { buildEntrySheetDraftKey, buildEntrySheetsPath, buildPromptDraftKey } from './entrySheetDrafts';

export function useDeleteEntrySheet(options: ActionOptions<string, void>): Action<string> {
  const { backend } = useServices();
  const { userId } = useStudentSession();

  return useAction(async (entrySheetId: string) => {
    const reference = doc(backend.firestore, buildEntrySheetsPath(userId), entrySheetId);
    await commitWrite(backend, (transaction) => transaction.delete(reference));
    discardDraft(buildEntrySheetDraftKey(entrySheetId));
    for (const topic of WRITING_TOPICS) discardDraft(buildPromptDraftKey(entrySheetId, topic));
  }, options);
}
