import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatPhoneNumber, normalizePhoneNumber } from './normalizePhoneNumber';

describe('normalizePhoneNumber', () => {
  it.each([
    '090-1234-5678',
    '09012345678',
    '０９０－１２３４－５６７８',
    '090ー1234ー5678',
    '090 1234 5678',
    '(090) 1234-5678',
    '+81 090-1234-5678',
    '＋８１ ９０ １２３４ ５６７８',
    '\u202A090-1234-5678\u202C',
  ])('converts %s to E.164', (input) => {
    expect(normalizePhoneNumber(input)).toBe('+819012345678');
  });

  it('accepts a mobile number outside Japan', () => {
    expect(normalizePhoneNumber('+82 10-2000-0000')).toBe('+821020000000');
  });

  it.each(
    [
      '',
      '03-1234-5678',
      '050-1234-5678',
      '0120-123-456',
      '090-1234-567',
      '090-1234-56789',
      'call 090-1234-5678',
      '9'.repeat(10_000),
    ].map((input) => [input.slice(0, 20), input]),
  )('rejects "%s"', (_title, input) => {
    expect(normalizePhoneNumber(input)).toBeNull();
  });

  it('reads back every number that formatPhoneNumber prints', () => {
    fc.assert(
      fc.property(fc.integer({ min: 10_000_000, max: 99_999_999 }), (subscriberNumber) => {
        const phone = `+8190${subscriberNumber}`;
        expect(normalizePhoneNumber(formatPhoneNumber(phone))).toBe(phone);
      }),
      { seed: 1 },
    );
  });
});
