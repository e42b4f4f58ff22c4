import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { composeDraft, EMPTY_PROMPT_ANSWERS } from './composeDraft';

describe('composeDraft', () => {
  it.each([
    ['I bake', 'I began at ten', 'I bake. I began at ten.'],
    ['I bake!', 'She said "more."', 'I bake! She said "more."'],
    ['I bake,', ' I began at ten \n', 'I bake. I began at ten.'],
    ['趣味は料理です', '毎日つくります。', '趣味は料理です。毎日つくります。'],
    ['目標はTOEIC 800', '継続力', '目標はTOEIC 800。継続力。'],
    ['I run the たこ焼き stall', 'It sells out', 'I run the たこ焼き stall. It sells out.'],
  ])('joins %j and %j', (point, background, expectedDraft) => {
    expect(composeDraft({ ...EMPTY_PROMPT_ANSWERS, point, background })).toBe(expectedDraft);
  });

  it('leaves out a prompt that was not answered', () => {
    expect(composeDraft({ point: 'First.', background: '　', action: '', result: 'Last.' })).toBe(
      'First. Last.',
    );
  });

  it('changes nothing but punctuation and spaces', () => {
    const text = fc.string({ unit: 'grapheme' });
    const stripPunctuation = (value: string) => value.replace(/[\s.。,、，]/g, '');

    fc.assert(
      fc.property(text, text, text, text, (point, background, action, result) => {
        const draft = composeDraft({ point, background, action, result });

        expect(stripPunctuation(draft)).toBe(stripPunctuation(point + background + action + result));
      }),
      { seed: 1 },
    );
  });
});
