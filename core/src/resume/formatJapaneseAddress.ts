import { getPrefectureName } from '../catalog';
import type { Resume } from './studentProfile';

/** The prefecture and the rest. Autofill may have put the prefecture into `address` already. */
export function formatJapaneseAddress({
  prefecture,
  address,
}: Pick<Resume, 'prefecture' | 'address'>): string {
  const prefectureName = prefecture === null ? '' : getPrefectureName(prefecture, 'ja');
  return address.startsWith(prefectureName) ? address : prefectureName + address;
}
