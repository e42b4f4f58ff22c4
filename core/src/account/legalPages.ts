import type { Language } from '../catalog';

/** Each is the name of an HTTP function, and its path. */
export const LEGAL_PAGE_NAMES = ['terms', 'privacy', 'deletion'] as const;
export type LegalPageName = (typeof LEGAL_PAGE_NAMES)[number];

/** Names the language, because the app's may differ from the browser's. */
export function buildLegalPageUrl(webUrl: string, pageName: LegalPageName, language: Language): string {
  return `${webUrl}/${pageName}/${language}`;
}
