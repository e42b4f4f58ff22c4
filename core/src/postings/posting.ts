import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { EMPLOYMENT_TYPES, type EmploymentType, JOB_TYPES, PREFECTURES } from '../catalog';
import { getJapanDate } from '../dates';
import { MAX_QUESTION_COUNT, questionSchema } from '../entrySheets';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
} from '../schemas';

export const POSTING_STATUSES = ['draft', 'open', 'closed'] as const;
export type PostingStatus = (typeof POSTING_STATUSES)[number];

export const MAX_POSTING_DESCRIPTION_LENGTH = 10_000;
export const MAX_POSTING_TERM_LENGTH = 300;

/** The working conditions that a job posting in Japan must state (職業安定法 第5条の3). */
export const POSTING_TERMS = [
  'pay',
  'fixedOvertime',
  'hours',
  'holidays',
  'contractTerm',
  'probation',
  'renewal',
  'dutyChanges',
  'workplaceChanges',
  'insurance',
  'smokingPolicy',
] as const;
export type PostingTerm = (typeof POSTING_TERMS)[number];

/** The fields that a recruiter edits. */
export const postingContentSchema = z.object({
  title: createRequiredTextSchema(MAX_NAME_LENGTH),
  jobType: z.enum(JOB_TYPES),
  employmentType: z.enum(EMPLOYMENT_TYPES),
  prefecture: z.enum(PREFECTURES),
  description: createTextSchema(MAX_POSTING_DESCRIPTION_LENGTH),
  deadline: calendarDateSchema.nullable(),
  exclusive: z.boolean(),
  isRemote: z.boolean(),
  /** Empty when any graduation year may apply. */
  gradYears: z.array(z.int()).max(10),
  internshipStartDate: calendarDateSchema.nullable(),
  internshipEndDate: calendarDateSchema.nullable(),
  terms: z.record(z.enum(POSTING_TERMS), createTextSchema(MAX_POSTING_TERM_LENGTH)),
  /** The company's own entry-sheet questions. */
  questions: z.array(questionSchema).max(MAX_QUESTION_COUNT),
});
export type PostingContent = z.output<typeof postingContentSchema>;

/** `postings/{postingId}` */
export const postingSchema = postingContentSchema.extend({
  id: idSchema,
  companyId: idSchema,
  status: z.enum(POSTING_STATUSES),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Posting = z.output<typeof postingSchema>;

/** A deadline lasts through 23:59:59 in Japan. */
export function isPostingOpen(
  posting: { status: PostingStatus; deadline: string | null },
  now: Date,
): boolean {
  return posting.status === 'open' && (posting.deadline === null || getJapanDate(now) <= posting.deadline);
}

/** Counts days in Japan: 0 on the day of `deadline`, negative after it. */
export function countDaysUntilDeadline(deadline: string, now: Date): number {
  return differenceInCalendarDays(parseISO(deadline), parseISO(getJapanDate(now)));
}

export function isInternship(employmentType: EmploymentType | null): boolean {
  return employmentType === 'long_intern' || employmentType === 'short_intern';
}
