import type { TFunction } from 'i18next';

export function formatSheetTitle(t: TFunction, title: string): string {
  return title.trim() || t('entrySheets.untitled');
}
