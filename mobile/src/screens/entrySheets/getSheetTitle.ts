import type { TFunction } from 'i18next';

/** A title is optional, so a blank one gets a general name. */
export function getSheetTitle(t: TFunction, title: string): string {
  return title.trim() || t('entrySheets.untitled');
}
