import { describe, expect, it } from 'vitest';
import { normalizeVerificationCode } from './verificationCode';

describe('normalizeVerificationCode', () => {
  it.each(['012345', '０１２３４５', '012 345', '012-345', ' 012345\n'])(
    'converts %j to six ASCII digits',
    (input) => {
      expect(normalizeVerificationCode(input)).toBe('012345');
    },
  );

  it.each(['', '12345', '0123456', '01234a'])('rejects %j', (input) => {
    expect(normalizeVerificationCode(input)).toBeNull();
  });
});
