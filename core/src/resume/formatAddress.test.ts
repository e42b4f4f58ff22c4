import { expect, it } from 'vitest';
import { formatAddress } from './formatAddress';

it.each([
  ['千代田区1-1', 'en', '東京都千代田区1-1'],
  ['東京都千代田区1-1', 'ja', '東京都千代田区1-1'],
  ['1-1 Chiyoda', 'ja', '1-1 Chiyoda, Tokyo'],
  ['', 'ja', '東京都'],
  ['', 'en', 'Tokyo'],
] as const)('formats "%s" in %s as %s', (address, language, expectedText) => {
  expect(formatAddress({ prefecture: 'tokyo', address }, language)).toBe(expectedText);
});
