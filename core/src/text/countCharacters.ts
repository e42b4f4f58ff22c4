import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts grapheme clusters, so that `𠮷` and a family emoji are one character each. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}
