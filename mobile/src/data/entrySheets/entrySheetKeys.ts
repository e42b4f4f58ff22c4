export const entrySheetKeys = {
  list: (userId: string) => ['entrySheets', userId] as const,
};
