import type { Language } from '@engawa/core';

export interface LegalSection {
  heading: string;
  /** One item is a paragraph, and several are a list. */
  items: string[];
  isNumbered?: boolean;
}

/** Plain text: the page escapes it. */
export type LegalText = Record<Language, { title: string; introduction: string; sections: LegalSection[] }>;
