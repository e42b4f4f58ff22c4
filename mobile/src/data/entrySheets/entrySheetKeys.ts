export const entrySheetKeys = {
  all: (userId: string) => ['entrySheets', userId, 'all'] as const,
  list: (userId: string) => ['entrySheets', userId, 'list'] as const,
  detail: (entrySheetId: string) => ['entrySheets', 'detail', entrySheetId] as const,
};
