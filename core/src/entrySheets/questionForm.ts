import { z } from 'zod';
import { createNormalizedSchema, createRequiredTextSchema } from '../schemas';
import { MAX_QUESTION_LENGTH, questionSchema } from './entrySheet';

/** Accepts a limit as it is copied from a form, such as `４００字以内`. Empty text means no limit. */
function parseCharacterLimit(input: string): number | '' | null {
  const text = input.normalize('NFKC').replace(/[\s,]/g, '');
  if (text === '') return '';
  const digits = /^(\d+)(文?字(以内|まで)?|characters)?$/.exec(text)?.[1];
  return questionSchema.shape.characterLimit.safeParse(Number(digits)).data ?? null;
}

export const questionFormSchema = z.object({
  q: createRequiredTextSchema(MAX_QUESTION_LENGTH),
  characterLimit: createNormalizedSchema(parseCharacterLimit, 'character_limit').transform(
    (limit) => limit || null,
  ),
});
