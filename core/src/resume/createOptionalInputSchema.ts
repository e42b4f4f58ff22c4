import { z } from 'zod';
import { createNormalizedSchema, type ValidationCode } from '../schemas';

/** Like `createNormalizedSchema`, but blank input is valid and yields null. */
export function createOptionalInputSchema(
  normalizeInput: (input: string) => string | null,
  validationCode: ValidationCode,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((input) => input.trim() || null)
    .pipe(createNormalizedSchema(normalizeInput, validationCode).nullable());
}
