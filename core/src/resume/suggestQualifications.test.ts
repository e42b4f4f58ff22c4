import { expect, it } from 'vitest';
import { suggestQualifications } from './suggestQualifications';

it.each([
  ['', '普通自動車第一種運転免許'],
  ['driver', '普通自動車第一種運転免許'],
  ['英検２級', '実用英語技能検定2級'],
  ['簿記　2級', '日商簿記検定試験2級'],
  ['ｔｏｅｉｃ', 'TOEIC Listening & Reading Test'],
  ['ﾄｰｲｯｸ', 'TOEIC Listening & Reading Test'],
])('for "%s" suggests %s first', (input, expectedName) => {
  expect(suggestQualifications(input)[0]).toBe(expectedName);
});

it.each(['ITパスポート試験', 'TOEIC Listening & Reading Test 720点', 'Unicycling'])(
  'suggests nothing for %s',
  (input) => {
    expect(suggestQualifications(input)).toEqual([]);
  },
);
