import { describe, expect, it } from 'vitest';
import { isEntrySheetWithinLimits, listAnswerWarnings } from './answerWarnings';

const COMPANY_NAMES = { expectedNames: ['Minamo Labs'], knownNames: ['Minamo Labs', 'Shiori Books'] };

function listWarnings(answer: string, characterLimit: number | null = null) {
  return listAnswerWarnings({ a: answer, characterLimit }, COMPANY_NAMES);
}

function buildSheet(answer: string, characterLimit: number | null) {
  return { title: 'Sheet', questions: [{ q: 'Why?', a: answer, characterLimit }] };
}

describe('listAnswerWarnings', () => {
  it.each([
    [319, [{ kind: 'tooShort', count: 1 }]],
    [320, []],
    [400, []],
    [401, [{ kind: 'overLimit', count: 1 }]],
  ])('checks %i characters against a limit of 400', (characterCount, expectedWarnings) => {
    expect(listWarnings('あ'.repeat(characterCount), 400)).toEqual(expectedWarnings);
  });

  it.each(['𠮷', '👨‍👩‍👧‍👦'])('counts %s as one character', (character) => {
    expect(listWarnings(character.repeat(10), 10)).toEqual([]);
  });

  it('accepts a short answer to a question without a limit', () => {
    expect(listWarnings('Yes.')).toEqual([]);
  });

  it('applies MAX_ANSWER_LENGTH to a question without a limit', () => {
    expect(listWarnings('a'.repeat(2_003))).toEqual([{ kind: 'overLimit', count: 3 }]);
  });

  it('reports a blank answer as unanswered only', () => {
    expect(listWarnings(' \n', 400)).toEqual([{ kind: 'unanswered' }]);
  });

  it('reports only the name of the other company', () => {
    expect(listWarnings('Minamo Labs and Shiori Books.')).toEqual([
      { kind: 'otherCompany', companyName: 'Shiori Books' },
    ]);
  });

  it('reports 御社', () => {
    expect(listWarnings('御社を志望します。')).toEqual([{ kind: 'spokenHonorific' }]);
  });

  it.each(['貴社を志望します。', '自動制御社会を研究しています。'])('accepts %s', (answer) => {
    expect(listWarnings(answer)).toEqual([]);
  });
});

describe('isEntrySheetWithinLimits', () => {
  it.each([
    ['', 10],
    ['御社', 10],
    ['a'.repeat(10), 10],
  ])('accepts the answer %j under a limit of %i', (answer, characterLimit) => {
    expect(isEntrySheetWithinLimits(buildSheet(answer, characterLimit))).toBe(true);
  });

  it('rejects an answer over its limit', () => {
    expect(isEntrySheetWithinLimits(buildSheet('a'.repeat(11), 10))).toBe(false);
  });

  it('rejects a title over MAX_NAME_LENGTH', () => {
    expect(isEntrySheetWithinLimits({ title: 'a'.repeat(101), questions: [] })).toBe(false);
  });
});
