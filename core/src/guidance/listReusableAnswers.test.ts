import { describe, expect, it } from 'vitest';
import { listReusableAnswers } from './listReusableAnswers';

function listAnswers(earlierAnswers: [question: string, answer: string][], currentAnswer = '') {
  const questions = earlierAnswers.map(([q, a]) => ({ q, a, characterLimit: null }));
  const question = { q: 'What are your hobbies?', a: currentAnswer, characterLimit: null };
  return listReusableAnswers([{ title: 'Sheet', questions }], question).map(({ a }) => a);
}

describe('listReusableAnswers', () => {
  it('puts answers on the same topic first', () => {
    expect(
      listAnswers([
        ['自己PR', 'Patient'],
        ['趣味・特技', 'Baking'],
      ]),
    ).toEqual(['Baking', 'Patient']);
  });

  it('lists a repeated answer once', () => {
    expect(
      listAnswers([
        ['One', 'Baking'],
        ['Two', 'Baking'],
      ]),
    ).toEqual(['Baking']);
  });

  it('leaves out a blank answer', () => {
    expect(listAnswers([['One', ' ']])).toEqual([]);
  });

  it('leaves out the answer that is already there', () => {
    expect(listAnswers([['One', 'Baking']], 'Baking')).toEqual([]);
  });
});
