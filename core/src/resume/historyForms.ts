import { z } from 'zod';
import { parseCalendarMonth } from '../dates';
import {
  createNormalizedSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
} from '../schemas';
import { createOptionalInputSchema } from './createOptionalInputSchema';
import { EDUCATION_OUTCOMES, MAX_RESUME_ROW_COUNT, type Resume } from './studentProfile';

const DATE_ORDER_ISSUE = { error: 'date_order', path: ['to'] };

const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
const monthSchema = createNormalizedSchema(parseCalendarMonth, 'month');
const periodShape = { from: monthSchema, to: createOptionalInputSchema(parseCalendarMonth, 'month') };

function isPeriodInOrder({ from, to }: { from: string; to: string | null }): boolean {
  return to === null || from <= to;
}

export const educationFormSchema = z.object({
  education: z
    .array(
      z
        .object({ id: idSchema, school: nameSchema, ...periodShape, outcome: z.enum(EDUCATION_OUTCOMES) })
        .refine(isPeriodInOrder, DATE_ORDER_ISSUE),
    )
    .max(MAX_RESUME_ROW_COUNT),
});
export type EducationValues = z.input<typeof educationFormSchema>;

export const workHistoryFormSchema = z.object({
  workHistory: z
    .array(
      z
        .object({
          id: idSchema,
          employer: nameSchema,
          position: createTextSchema(MAX_NAME_LENGTH).trim(),
          ...periodShape,
        })
        .refine(isPeriodInOrder, DATE_ORDER_ISSUE),
    )
    .max(MAX_RESUME_ROW_COUNT),
  hasNoWorkHistory: z.boolean(),
});
export type WorkHistoryValues = z.input<typeof workHistoryFormSchema>;

export const qualificationsFormSchema = z.object({
  qualifications: z
    .array(z.object({ id: idSchema, name: nameSchema, obtained: monthSchema }))
    .max(MAX_RESUME_ROW_COUNT),
  hasNoQualifications: z.boolean(),
});
export type QualificationsValues = z.input<typeof qualificationsFormSchema>;

/** `2024/04` for `2024-04-01`, and empty for null. */
export function formatYearMonth(date: string | null): string {
  return date?.slice(0, 7).replace('-', '/') ?? '';
}

export function buildEducationValues({ education }: Resume): EducationValues {
  return {
    education: education.map((row) => ({
      ...row,
      from: formatYearMonth(row.from),
      to: formatYearMonth(row.to),
      outcome: row.outcome ?? 'graduation',
    })),
  };
}

export function buildWorkHistoryValues({ workHistory, hasNoWorkHistory }: Resume): WorkHistoryValues {
  return {
    workHistory: workHistory.map((row) => ({
      ...row,
      from: formatYearMonth(row.from),
      to: formatYearMonth(row.to),
    })),
    hasNoWorkHistory,
  };
}

export function buildQualificationsValues({
  qualifications,
  hasNoQualifications,
}: Resume): QualificationsValues {
  return {
    qualifications: qualifications.map((row) => ({ ...row, obtained: formatYearMonth(row.obtained) })),
    hasNoQualifications,
  };
}
