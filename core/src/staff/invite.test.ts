import { describe, expect, it } from 'vitest';
import { formatInviteCode, normalizeInviteCode } from './invite';

describe('normalizeInviteCode', () => {
  it.each(['AB01-CD23-EF45', 'ab01 cd23 ef45', 'ＡＢ０１ーＣＤ２３ーＥＦ４５', 'ABOl-CD23-EF45'])(
    'normalizes %s',
    (input) => {
      expect(normalizeInviteCode(input)).toBe('AB01CD23EF45');
    },
  );

  it('ignores the invisible characters that a pasted code can hold', () => {
    expect(normalizeInviteCode('\u200eAB01-\u200bCD23-EF45')).toBe('AB01CD23EF45');
  });

  it.each(['', 'AB01-CD23', 'AB01/CD23/EF'])('rejects %j', (input) => {
    expect(normalizeInviteCode(input)).toBeNull();
  });
});

it('formats an invite code in groups of four', () => {
  expect(formatInviteCode('AB01CD23EF45')).toBe('AB01-CD23-EF45');
});
