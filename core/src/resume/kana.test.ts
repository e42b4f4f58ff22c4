import { expect, it } from 'vitest';
import { formatFurigana } from './kana';

it.each([
  ['ｱｵｷ ｿﾗ', 'あおき そら'],
  ['アオキ　ソラ', 'あおき そら'],
  ['あおき そら', 'あおき そら'],
  ['ｶﾞｰｼｱ・ルーシー', 'がーしあ・るーしー'],
])('formats %s as %s', (kana, expectedFurigana) => {
  expect(formatFurigana(kana)).toBe(expectedFurigana);
});
