export const entrySheets = {};
