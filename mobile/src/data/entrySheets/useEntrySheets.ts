import { type EntrySheet, entrySheetSchema } from '@engawa/core';
import { useIsFocused } from '@react-navigation/native';
import { collection, orderBy, query } from 'firebase/firestore';
import { useShallow } from 'zustand/react/shallow';
import { selectCurrentDraft, useDraftStore } from '../../stores/draftStore';
import { useStudentSession } from '../auth/useSession';
import { useLiveDocuments } from '../useLiveList';
import { type LiveQuery, requireData } from '../useLiveQuery';
import { buildEntrySheetDraftKey, buildEntrySheetsPath } from './entrySheetDrafts';
import { entrySheetKeys } from './entrySheetKeys';

/** All of them, so that any sheet opens offline and any answer can be reused. Last edited first. */
export function useStoredEntrySheets(): LiveQuery<EntrySheet[]> {
  const { userId } = useStudentSession();
  return useLiveDocuments({
    queryKey: entrySheetKeys.list(userId),
    buildQuery: (firestore) =>
      query(collection(firestore, buildEntrySheetsPath(userId)), orderBy('updatedAt', 'desc')),
    schema: entrySheetSchema,
    isPersisted: true,
  });
}

/** Without the edits that are still only on this device. */
export function useStoredEntrySheet(entrySheetId: string): LiveQuery<EntrySheet> {
  const sheetsQuery = useStoredEntrySheets();
  const data = sheetsQuery.data && (sheetsQuery.data.find(({ id }) => id === entrySheetId) ?? null);
  return requireData({ ...sheetsQuery, data });
}

/** The sheets as the student last typed them. One that is not saved yet may be over a limit. */
export function useEntrySheets(): LiveQuery<EntrySheet[]> {
  const sheetsQuery = useStoredEntrySheets();
  // A screen behind the editor would otherwise render again on every keystroke.
  const draftedSheets = useIsFocused() ? sheetsQuery.data : undefined;
  const draftedValues = useDraftStore(
    useShallow(({ drafts }) =>
      draftedSheets?.map(
        ({ id, revision }) => selectCurrentDraft(drafts[buildEntrySheetDraftKey(id)], revision)?.values,
      ),
    ),
  );
  return {
    ...sheetsQuery,
    data: sheetsQuery.data?.map((sheet, index) => ({ ...sheet, ...draftedValues?.[index] })),
  };
}
