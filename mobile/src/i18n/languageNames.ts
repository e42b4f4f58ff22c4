import type { Language } from '@engawa/core';

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ja: '日本語' };
