import { toHiragana } from 'wanakana';

/** Latin accents, variation selectors and zero-width characters. Kana voicing marks are not among them. */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|\p{Default_Ignorable_Code_Point}/gu;

/** Folds width, case, accents, katakana and the look-alikes of `'` and `-`. For search keys only. */
export function normalizeSearchText(text: string): string {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[‐–—−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
  return toHiragana(foldedText, { passRomaji: true, convertLongVowelMark: false });
}
