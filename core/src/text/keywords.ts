import { uniq, windowed, zip } from 'es-toolkit/array';
import { normalizeSearchText } from './normalizeSearchText';

export const MAX_KEYWORD_LENGTH = 100;

/** Firestore allows 100 filters after expanding `or()`, which repeats these keys for each prefecture. */
const MAX_QUERY_KEY_COUNT = 10;

const TERM_SEPARATORS = /[ ,、。・"“”「」]/;

/** `IT` and `AI` occur inside too many English words, so such a term matches only at the start of one. */
const SHORT_LATIN_TERM = /^[a-z]{1,2}$/;

/** The normalized words of `keyword`. All of them must match. */
export function splitKeyword(keyword: string): string[] {
  return uniq(normalizeSearchText(keyword).split(TERM_SEPARATORS)).filter((term) => term !== '');
}

/** Encodes code points, so that any character yields a plain Firestore field name. */
function encodeGram(characters: string[]): string {
  return `g${characters.map((character) => character.codePointAt(0)?.toString(36)).join('_')}`;
}

function encodeWordPrefix(prefix: string): string {
  return `w_${prefix}`;
}

function listWordPrefixes(normalizedText: string): string[] {
  return (normalizedText.match(/[a-z]+/g) ?? []).flatMap((word) => [word.slice(0, 1), word.slice(0, 2)]);
}

/** The keys to index for `texts`: characters and bigrams, because Japanese has no spaces between words. */
export function buildKeywordIndexKeys(texts: readonly string[]): string[] {
  const terms = texts.flatMap(splitKeyword);
  const characters = terms.flatMap((term) => [...term]).filter((text) => !SHORT_LATIN_TERM.test(text));
  return uniq([
    ...characters.map((character) => encodeGram([character])),
    ...terms.flatMap((term) => windowed([...term], 2)).map(encodeGram),
    ...terms.flatMap(listWordPrefixes).map(encodeWordPrefix),
  ]);
}

function buildTermKeys(term: string): string[] {
  if (SHORT_LATIN_TERM.test(term)) return [encodeWordPrefix(term)];
  const characters = [...term];
  return characters.length === 1 ? [encodeGram(characters)] : windowed(characters, 2).map(encodeGram);
}

/**
 * The keys that a matching document has, taken from each term in turn. They select a superset of the
 * matches, so recheck the results with `matchesKeyword`.
 */
export function buildKeywordQueryKeys(keyword: string): string[] {
  const termKeys = splitKeyword(keyword).map(buildTermKeys);
  if (termKeys.length === 0) return [];
  const interleavedKeys = zip(...termKeys).flat();
  return uniq(interleavedKeys.filter((key) => key !== undefined)).slice(0, MAX_QUERY_KEY_COUNT);
}

/** Whether each term of `keyword` occurs in one of `texts`. An empty keyword matches everything. */
export function matchesKeyword(texts: readonly string[], keyword: string): boolean {
  const terms = splitKeyword(keyword);
  if (terms.length === 0) return true;
  const normalizedText = normalizeSearchText(texts.join(' '));
  return terms.every((term) =>
    SHORT_LATIN_TERM.test(term)
      ? listWordPrefixes(normalizedText).includes(term)
      : normalizedText.includes(term),
  );
}

/** The `searchKeys` map of an index document. A query tests `searchKeys.{key} == true`. */
export function buildSearchKeyMap(keys: readonly string[]): Record<string, true> {
  return Object.fromEntries(keys.map((key) => [key, true]));
}
