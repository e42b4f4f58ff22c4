import { describe, expect, it } from 'vitest';
import { offerFormSchema, wantToTalkFormSchema } from './contracts';

describe.each([
  ['offerFormSchema', offerFormSchema],
  ['wantToTalkFormSchema', wantToTalkFormSchema],
])('%s', (_schemaName, schema) => {
  it('accepts 1,000 characters of several code points each', () => {
    expect(schema.safeParse({ message: '👨‍👩‍👧‍👦'.repeat(1_000) }).success).toBe(true);
  });

  it('rejects 1,001 characters', () => {
    expect(schema.safeParse({ message: 'あ'.repeat(1_001) }).error?.issues[0]?.message).toBe('too_long');
  });
});

describe('a message of only spaces', () => {
  it('is missing from an offer', () => {
    expect(offerFormSchema.safeParse({ message: '　 \n' }).error?.issues[0]?.message).toBe('required');
  });

  it('is empty in a Want to talk', () => {
    expect(wantToTalkFormSchema.parse({ message: '　 \n' })).toEqual({ message: '' });
  });
});
