import { z } from 'zod';
import { countCharacters } from '../text';

/**
 * Security rules measure strings in UTF-16 code units, so they allow this many for each character.
 * The longest emoji sequence has 15.
 */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

export const MAX_NAME_LENGTH = 100;

/** Excludes `_`, which joins the components of a composite ID. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
export const compositeIdSchema = z.string().regex(/^[\w-]{1,200}$/);

export const storageKeySchema = z
  .string()
  .max(300)
  .regex(/^(students|companies|recruiters|threads)\/[\w-]+\/[\w-]+\.[a-z0-9]+$/);

/** `YYYY-MM-DD`. A calendar date never passes through a time zone. */
export const calendarDateSchema = z.iso.date('date');

interface TimestampLike {
  toMillis(): number;
}

const timestampSchema = z.custom<TimestampLike>(
  (value) => typeof value === 'object' && value !== null && 'toMillis' in value,
);

/** Yields epoch milliseconds, so that live data, cached data and callable responses have one type. */
export const instantSchema = z.union([
  z.number(),
  timestampSchema.transform((timestamp) => timestamp.toMillis()),
]);

export function isWithinCharacterLimit(text: string, characterLimit: number): boolean {
  if (text.length <= characterLimit) return true;
  return (
    text.length <= characterLimit * MAX_CODE_UNITS_PER_CHARACTER && countCharacters(text) <= characterLimit
  );
}

/** Text that may be empty. */
export function createTextSchema(characterLimit: number): z.ZodString {
  return z.string().refine((text) => isWithinCharacterLimit(text, characterLimit), 'too_long');
}

/** Text that is trimmed and must not be empty. */
export function createRequiredTextSchema(characterLimit: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'required')
    .refine((text) => isWithinCharacterLimit(text, characterLimit), 'too_long');
}
