import { removeSeparators } from '../text';

/** Returns seven ASCII digits, or null. */
export function normalizePostalCode(input: string): string | null {
  const digits = removeSeparators(input).replaceAll('〒', '');
  return /^\d{7}$/.test(digits) ? digits : null;
}

/** `100-0001` for `1000001`. An empty `postalCode` stays empty. */
export function formatPostalCode(postalCode: string): string {
  return postalCode.replace(/^\d{3}/, '$&-');
}
