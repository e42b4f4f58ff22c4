import { EntrySheetScreen } from '../../screens/entrySheets/EntrySheetScreen';
import { EntrySheetsScreen } from '../../screens/entrySheets/EntrySheetsScreen';
import { NewEntrySheetScreen } from '../../screens/entrySheets/NewEntrySheetScreen';
import { QuestionScreen } from '../../screens/entrySheets/QuestionScreen';
import type { RouteTable } from '../RouteTable';

export type EntrySheetRouteParams = {
  EntrySheets: undefined;
  NewEntrySheet: undefined;
  EntrySheet: { entrySheetId: string };
  /** A `questionIndex` past the last question adds one. */
  EntrySheetQuestion: { entrySheetId: string; questionIndex: number };
};

export const ENTRY_SHEET_ROUTES: RouteTable<EntrySheetRouteParams> = {
  EntrySheets: { component: EntrySheetsScreen, audience: 'student', path: 'entry-sheets' },
  NewEntrySheet: { component: NewEntrySheetScreen, audience: 'student' },
  EntrySheet: { component: EntrySheetScreen, audience: 'student', path: 'entry-sheets/:entrySheetId' },
  EntrySheetQuestion: { component: QuestionScreen, audience: 'student' },
};
