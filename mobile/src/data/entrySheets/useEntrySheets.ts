import { type EntrySheet, entrySheetSchema } from '@engawa/core';
import { useIsFocused } from '@react-navigation/native';
import { maxBy } from 'es-toolkit/array';
import { collection, orderBy, query } from 'firebase/firestore';
import { useShallow } from 'zustand/react/shallow';
import type { PagedListState } from '../../components/PagedList';
import { selectCurrentDraft, useDraftStore } from '../../stores/draftStore';
import { useStudentSession } from '../auth/useSession';
import { useLiveDocument } from '../useLiveDocument';
import { useLiveDocuments, useLiveList } from '../useLiveList';
import { type LiveQuery, requireData } from '../useLiveQuery';
import { buildEntrySheetDraftKey, buildEntrySheetsPath } from './entrySheetDrafts';
import { entrySheetKeys } from './entrySheetKeys';

function useListOptions(scope: 'all' | 'list'): Parameters<typeof useLiveList<EntrySheet>>[0] {
  const { userId } = useStudentSession();
  return {
    queryKey: entrySheetKeys[scope](userId),
    buildQuery: (firestore) =>
      query(collection(firestore, buildEntrySheetsPath(userId)), orderBy('updatedAt', 'desc')),
    schema: entrySheetSchema,
    isPersisted: true,
  };
}

/** The sheets as the student last typed them. One that is not saved yet may be over a limit. */
function useDraftedSheets(storedSheets: EntrySheet[] | undefined): EntrySheet[] | undefined {
  // A screen behind the editor would otherwise render again on every keystroke.
  const watchedSheets = useIsFocused() ? storedSheets : undefined;
  const draftedValues = useDraftStore(
    useShallow(({ drafts }) =>
      watchedSheets?.map(
        ({ id, revision }) => selectCurrentDraft(drafts[buildEntrySheetDraftKey(id)], revision)?.values,
      ),
    ),
  );
  return storedSheets?.map((sheet, index) => ({ ...sheet, ...draftedValues?.[index] }));
}

/** Last edited first, without the edits that are still only on this device. */
export function useStoredEntrySheetList(): PagedListState<EntrySheet> {
  return useLiveList(useListOptions('list'));
}

/** A sheet on the list's first page opens at once, and offline. */
export function useStoredEntrySheet(entrySheetId: string): LiveQuery<EntrySheet> {
  const { userId } = useStudentSession();
  const listedSheet = useStoredEntrySheetList().items?.find(({ id }) => id === entrySheetId);
  const sheetQuery = useLiveDocument({
    queryKey: entrySheetKeys.detail(entrySheetId),
    path: `${buildEntrySheetsPath(userId)}/${entrySheetId}`,
    schema: entrySheetSchema,
  });
  const copies = [sheetQuery.data, listedSheet].filter((sheet) => !!sheet);
  const data = sheetQuery.data === null ? null : maxBy(copies, ({ revision }) => revision);
  return requireData({ ...sheetQuery, data });
}

export function useEntrySheetList(): PagedListState<EntrySheet> {
  const list = useStoredEntrySheetList();
  return { ...list, items: useDraftedSheets(list.items) };
}

/** Unpaged, for choosing among all of the student's sheets or answers. */
export function useEntrySheets(): LiveQuery<EntrySheet[]> {
  const sheetsQuery = useLiveDocuments(useListOptions('all'));
  return { ...sheetsQuery, data: useDraftedSheets(sheetsQuery.data) };
}
