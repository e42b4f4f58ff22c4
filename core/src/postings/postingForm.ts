import { z } from 'zod';
import { EMPLOYMENT_TYPES, JOB_TYPES } from '../catalog';
import { getJapanDate, parseCalendarDate } from '../dates';
import { MAX_QUESTION_COUNT, MAX_QUESTION_LENGTH, questionSchema } from '../entrySheets';
import { createNormalizedSchema, createRequiredTextSchema, createTextSchema } from '../schemas';
import {
  isInternship,
  MAX_POSTING_DESCRIPTION_LENGTH,
  MAX_POSTING_TERM_LENGTH,
  POSTING_TERMS,
  type PostingContent,
  postingContentSchema,
  type PostingStatus,
  type PostingTerm,
} from './posting';
import type { PostingFormValues } from './postingFormValues';

/** Fixed overtime and renewal must be stated only for a job that has them. */
export function isRequiredPostingTerm(term: PostingTerm): boolean {
  return term !== 'fixedOvertime' && term !== 'renewal';
}

const optionalDateSchema = createNormalizedSchema(
  (input) => (input.trim() === '' ? '' : parseCalendarDate(input)),
  'date',
).transform((date) => date || null);

function createTermsSchema(
  isPublished: boolean,
): z.ZodType<PostingContent['terms'], PostingContent['terms']> {
  const entries = POSTING_TERMS.map((term) => [
    term,
    isPublished && isRequiredPostingTerm(term)
      ? createRequiredTextSchema(MAX_POSTING_TERM_LENGTH)
      : createTextSchema(MAX_POSTING_TERM_LENGTH).trim(),
  ]);
  return z.object(Object.fromEntries(entries) as Record<PostingTerm, z.ZodString>);
}

/** The form hides these fields for other employment types, so what they still hold must not count. */
function clearUnusedInternshipDates(values: PostingFormValues): PostingFormValues {
  return isInternship(values.employmentType)
    ? values
    : { ...values, internshipStartDate: '', internshipEndDate: '' };
}

/** A draft needs only a title and its classification. The description and terms are required to publish. */
export function createPostingFormSchema(
  targetStatus: PostingStatus,
  now: Date,
): z.ZodType<PostingContent, PostingFormValues> {
  const isPublished = targetStatus !== 'draft';
  const createDescriptionSchema = isPublished ? createRequiredTextSchema : createTextSchema;
  const fieldsSchema = postingContentSchema
    .extend({
      jobType: z.enum(JOB_TYPES).nullable().pipe(z.enum(JOB_TYPES, 'required')),
      employmentType: z.enum(EMPLOYMENT_TYPES).nullable().pipe(z.enum(EMPLOYMENT_TYPES, 'required')),
      description: createDescriptionSchema(MAX_POSTING_DESCRIPTION_LENGTH),
      deadline: optionalDateSchema.refine(
        (deadline) => targetStatus !== 'open' || deadline === null || deadline >= getJapanDate(now),
        'past_date',
      ),
      internshipStartDate: optionalDateSchema,
      internshipEndDate: optionalDateSchema,
      terms: createTermsSchema(isPublished),
      questions: questionSchema
        .extend({ q: createRequiredTextSchema(MAX_QUESTION_LENGTH) })
        .array()
        .max(MAX_QUESTION_COUNT),
    })
    .refine(({ internshipStartDate: start, internshipEndDate: end }) => !start || !end || start <= end, {
      path: ['internshipEndDate'],
      error: 'date_order',
    });
  return z.custom<PostingFormValues>().transform(clearUnusedInternshipDates).pipe(fieldsSchema);
}
