import { getPrefectureName, type Language } from '../catalog';
import type { Resume } from './studentProfile';

const KANA_OR_KANJI_PATTERN = /[ぁ-ヿ一-鿿]/;

/** Adds the prefecture in the script and order of `address`. `language` applies only when that is empty. */
export function formatAddress(
  { prefecture, address }: Pick<Resume, 'prefecture' | 'address'>,
  language: Language,
): string {
  if (prefecture === null) return address;
  if (address === '') return getPrefectureName(prefecture, language);
  const isJapanese = KANA_OR_KANJI_PATTERN.test(address);
  const prefectureName = getPrefectureName(prefecture, isJapanese ? 'ja' : 'en');
  // Autofill may have put the prefecture into `address` already.
  if (address.includes(prefectureName)) return address;
  return isJapanese ? prefectureName + address : `${address}, ${prefectureName}`;
}
