import { describe, expect, it } from 'vitest';
import { createRequiredTextSchema, instantSchema, isWithinCharacterLimit, storageKeySchema } from './fields';

describe('isWithinCharacterLimit', () => {
  it.each(['a', '𠮷', '👨‍👩‍👧‍👦'])('counts %s as one character', (character) => {
    expect(isWithinCharacterLimit(character.repeat(10), 10)).toBe(true);
    expect(isWithinCharacterLimit(character.repeat(11), 10)).toBe(false);
  });

  it('rejects one character that has more code units than the rules allow', () => {
    expect(isWithinCharacterLimit(`a${'\u0301'.repeat(200)}`, 10)).toBe(false);
  });
});

describe('createRequiredTextSchema', () => {
  it('keeps name kanji that Unicode normalization would change', () => {
    expect(createRequiredTextSchema(10).parse('髙﨑　𠮷乃')).toBe('髙﨑　𠮷乃');
  });

  it('rejects text that is only white space', () => {
    expect(createRequiredTextSchema(10).safeParse('　 ').error?.issues[0]?.message).toBe('required');
  });
});

it('converts a Timestamp to epoch milliseconds', () => {
  expect(instantSchema.parse({ toMillis: () => 1_000 })).toBe(1_000);
});

it('rejects a storage key that leaves its owner prefix', () => {
  expect(storageKeySchema.safeParse('students/a/../b/photo.jpg').success).toBe(false);
});
