import { z } from 'zod';

export const PROMPT_NAMES = ['point', 'background', 'action', 'result'] as const;
export type PromptName = (typeof PROMPT_NAMES)[number];

export const promptAnswersSchema = z.record(z.enum(PROMPT_NAMES), z.string());
export type PromptAnswers = z.output<typeof promptAnswersSchema>;

export const EMPTY_PROMPT_ANSWERS: PromptAnswers = { point: '', background: '', action: '', result: '' };

const KANA = /[ぁ-ヿｦ-ﾟ]/;
const ENDS_IN_JAPANESE = /[、-ヿ一-鿿！-ﾟ]$/;
const ENDS_IN_FULL_STOP = /[.!?…。．｡！？]["'”’)）」』]*$/;

function isJapanese(sentence: string): boolean {
  return ENDS_IN_JAPANESE.test(sentence) || (KANA.test(sentence) && !/[a-z] [a-z]/i.test(sentence));
}

function closeSentence(sentence: string): string {
  const isJapaneseSentence = isJapanese(sentence);
  const fullStop = isJapaneseSentence ? '。' : '.';
  const closedSentence = ENDS_IN_FULL_STOP.test(sentence)
    ? sentence
    : sentence.replace(/[,、，]?$/, fullStop);
  return isJapaneseSentence ? closedSentence : `${closedSentence} `;
}

/** Joins the answers to the prompts into one paragraph. It adds full stops and spaces, and never a word. */
export function composeDraft(promptAnswers: PromptAnswers): string {
  return PROMPT_NAMES.map((name) => promptAnswers[name].trim())
    .filter((sentence) => sentence !== '')
    .map(closeSentence)
    .join('')
    .trimEnd();
}
