import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../components/LoadingScreen';
import { useStudentSession } from '../../data/auth/useSession';
import { buildEntrySheetSource, type EntrySheetSource } from '../../data/entrySheets/entrySheetDrafts';
import { useStoredEntrySheet } from '../../data/entrySheets/useEntrySheets';

interface EntrySheetLoaderProps {
  entrySheetId: string;
  /** Renders a whole screen. */
  children: (source: EntrySheetSource) => ReactElement;
}

/** No editor exists until the sheet has loaded, so an empty one can never be saved over it. */
export function EntrySheetLoader({ entrySheetId, children }: EntrySheetLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useStudentSession();
  const sheetQuery = useStoredEntrySheet(entrySheetId);
  if (sheetQuery.data) return children(buildEntrySheetSource(userId, sheetQuery.data));
  return <LoadingScreen title={t('entrySheets.untitled')} query={sheetQuery} />;
}
