import { toHiragana } from 'wanakana';

/** Accepts hiragana and full-width or half-width katakana, with the separators that foreign names use. */
export function isKanaText(text: string): boolean {
  return /^[ぁ-ゖゝゞァ-ヾ゠=\s]*$/.test(text.normalize('NFKC'));
}

/** A field labelled ふりがな is filled in hiragana. Long vowel marks are kept. */
export function formatFurigana(kana: string): string {
  return toHiragana(kana.normalize('NFKC'), { passRomaji: true, convertLongVowelMark: false });
}
