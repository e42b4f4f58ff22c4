import { describe, expect, it } from 'vitest';
import { questionFormSchema } from './questionForm';

describe('questionFormSchema', () => {
  it.each([
    ['400', 400],
    ['４００', 400],
    ['400字以内', 400],
    ['４００文字', 400],
    ['400 characters', 400],
    ['2,000', 2_000],
    ['', null],
    ['　', null],
  ])('reads the limit %j as %j', (characterLimit, expectedLimit) => {
    expect(questionFormSchema.parse({ q: 'Why?', characterLimit }).characterLimit).toBe(expectedLimit);
  });

  it.each(['0', '2001', '-5', '40.5', '200〜400', '400 words'])('rejects the limit %j', (characterLimit) => {
    const { error } = questionFormSchema.safeParse({ q: 'Why?', characterLimit });

    expect(error?.issues).toMatchObject([{ path: ['characterLimit'], message: 'character_limit' }]);
  });

  it('rejects a blank question', () => {
    const { error } = questionFormSchema.safeParse({ q: '　\n', characterLimit: '' });

    expect(error?.issues).toMatchObject([{ path: ['q'], message: 'required' }]);
  });
});
