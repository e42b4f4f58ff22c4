import { describe, expect, it } from 'vitest';
import { type BasicInfoValues, buildBasicInfoValues, createBasicInfoSchema } from './basicInfoForm';
import { EMPTY_RESUME } from './studentProfile';

function parseValues(overrides: Partial<BasicInfoValues>) {
  return createBasicInfoSchema('2027-01-11').safeParse({
    ...buildBasicInfoValues(EMPTY_RESUME),
    ...overrides,
  });
}

describe('createBasicInfoSchema', () => {
  it('turns a blank form into the empty fields', () => {
    expect(EMPTY_RESUME).toMatchObject(parseValues({}).data!);
  });

  it.each(['髙﨑　𠮷乃', "O'Neil", 'Nguyễn Thị Hà', 'Sukarno', '\uFA19田'])(
    'keeps the name %s as typed',
    (fullName) => {
      expect(parseValues({ fullName }).data?.fullName).toBe(fullName);
    },
  );

  it.each(['ｱｵｷ ｿﾗ', 'アオキ　ソラ', 'あおき そら', 'ｶﾞｰｼｱ', 'ジョン・オニール'])(
    'accepts the kana %s',
    (kana) => {
      expect(parseValues({ kana }).data?.kana).toBe(kana);
    },
  );

  it.each([
    ['birthDate', '平成17年4月1日', '2005-04-01'],
    ['postalCode', '〒１００－０００１', '1000001'],
    ['postalCode', '100ー0001', '1000001'],
    ['email', ' ｓｏｒａ＠example.com ', 'sora@example.com'],
  ] as const)('normalizes %s %s to %s', (field, input, expectedValue) => {
    expect(parseValues({ [field]: input }).data?.[field]).toBe(expectedValue);
  });

  it.each([
    ['kana', '青木', 'kana'],
    ['birthDate', '2005/2/30', 'date'],
    ['birthDate', '04/01/05', 'date'],
    ['birthDate', '2027/1/1', 'birth_date'],
    ['birthDate', '1905/4/1', 'birth_date'],
    ['postalCode', '100-001', 'postal_code'],
    ['email', 'sora@example', 'email'],
    ['fullName', 'あ'.repeat(101), 'too_long'],
  ])('rejects %s %s with the code %s', (field, input, expectedCode) => {
    expect(parseValues({ [field]: input }).error?.issues).toMatchObject([
      { path: [field], message: expectedCode },
    ]);
  });

  it('counts a surrogate pair as one character of the limit', () => {
    expect(parseValues({ fullName: '𠮷'.repeat(100) }).success).toBe(true);
  });
});
