import type { Language } from '@engawa/core';

export type LocalizedText = readonly [english: string, japanese: string];

export function selectText([english, japanese]: LocalizedText, language: Language): string {
  return language === 'ja' ? japanese : english;
}
