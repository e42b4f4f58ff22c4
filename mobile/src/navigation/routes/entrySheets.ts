import type { RouteTable } from '../RouteTable';

export type EntrySheetRouteParams = {
  EntrySheets: undefined;
  EntrySheet: { entrySheetId: string };
};

export const ENTRY_SHEET_ROUTES: RouteTable<EntrySheetRouteParams> = {};
