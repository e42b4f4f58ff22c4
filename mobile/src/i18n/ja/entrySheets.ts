import type { entrySheets as english } from '../en/entrySheets';

export const entrySheets: typeof english = {};
