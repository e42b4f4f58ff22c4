/** Japanese keyboards type a long vowel mark or a minus for a hyphen, and pasting adds invisible characters. */
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}ー−]/gu;

/** A number or a code as it was typed or pasted, in half-width characters and without spaces or hyphens. */
export function removeSeparators(input: string): string {
  return input.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
}
