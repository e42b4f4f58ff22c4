import {
  type AnsweredQuestion,
  type EntrySheetContent,
  entrySheetContentSchema,
  MAX_ANSWER_LENGTH,
} from '../entrySheets';
import { countCharacters } from '../text';
import { type CompanyNames, findOtherCompanyNames } from './findCompanyNames';

/** Recruiters expect an answer to fill this much of its limit. */
const MIN_FILL_PERCENTAGE = 80;

/** 制御 and 防御 end in the same character, as in 制御社会. */
const SPOKEN_HONORIFIC = /(?<![制防])御社/;

export type AnswerWarning =
  | { kind: 'unanswered' }
  | { kind: 'overLimit'; count: number }
  | { kind: 'tooShort'; count: number }
  | { kind: 'otherCompany'; companyName: string }
  | { kind: 'spokenHonorific' };

type Answer = Pick<AnsweredQuestion, 'a' | 'characterLimit'>;

/** `count` is the number of characters to remove, or to add. */
function checkLength({ a: answer, characterLimit }: Answer): AnswerWarning[] {
  if (answer.trim() === '') return [{ kind: 'unanswered' }];
  const characterCount = countCharacters(answer);
  const excessCount = characterCount - (characterLimit ?? MAX_ANSWER_LENGTH);
  if (excessCount > 0) return [{ kind: 'overLimit', count: excessCount }];
  const missingCount = Math.ceil(((characterLimit ?? 0) * MIN_FILL_PERCENTAGE) / 100) - characterCount;
  return missingCount > 0 ? [{ kind: 'tooShort', count: missingCount }] : [];
}

function checkCompanyNames(answer: string, companyNames: CompanyNames): AnswerWarning[] {
  return findOtherCompanyNames(answer, companyNames).map((companyName) => ({
    kind: 'otherCompany',
    companyName,
  }));
}

/** "Your company" is 御社 in speech and 貴社 in writing. */
function checkHonorific(answer: string): AnswerWarning[] {
  return SPOKEN_HONORIFIC.test(answer) ? [{ kind: 'spokenHonorific' }] : [];
}

export function listAnswerWarnings(answer: Answer, companyNames: CompanyNames): AnswerWarning[] {
  return [...checkLength(answer), ...checkCompanyNames(answer.a, companyNames), ...checkHonorific(answer.a)];
}

/** A limit is the only check that stops a sheet from being submitted. */
export function isEntrySheetWithinLimits(entrySheet: EntrySheetContent): boolean {
  return (
    entrySheetContentSchema.safeParse(entrySheet).success &&
    entrySheet.questions.flatMap(checkLength).every(({ kind }) => kind !== 'overLimit')
  );
}
