import { z } from 'zod';
import type { ValidationCode } from './validationCodes';

const MAX_INPUT_LENGTH = 300;

/** Accepts a short value as people type it, and yields its canonical form or fails with `validationCode`. */
export function createNormalizedSchema<Output>(
  normalizeInput: (input: string) => Output | null,
  validationCode: ValidationCode,
): z.ZodType<Output, string> {
  return z
    .string()
    .max(MAX_INPUT_LENGTH, validationCode)
    .transform((input, context) => {
      const output = normalizeInput(input);
      if (output !== null) return output;
      context.addIssue(validationCode);
      return z.NEVER;
    });
}
