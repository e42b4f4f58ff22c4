import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, MAX_NAME_LENGTH } from '../schemas';

export const MAX_QUESTION_COUNT = 20;
export const MAX_QUESTION_LENGTH = 300;
export const MAX_ANSWER_LENGTH = 2_000;

export const questionSchema = z.object({
  q: createTextSchema(MAX_QUESTION_LENGTH),
  characterLimit: z.int().min(1).max(MAX_ANSWER_LENGTH).nullable(),
});
export type Question = z.output<typeof questionSchema>;

const answeredQuestionSchema = questionSchema.extend({ a: createTextSchema(MAX_ANSWER_LENGTH) });
export type AnsweredQuestion = z.output<typeof answeredQuestionSchema>;

/** What the student writes, and what an application holds a copy of. Answers are plain text. */
export const entrySheetContentSchema = z.object({
  title: createTextSchema(MAX_NAME_LENGTH),
  questions: z.array(answeredQuestionSchema).max(MAX_QUESTION_COUNT),
});
export type EntrySheetContent = z.output<typeof entrySheetContentSchema>;

/** The fields that the student edits. `companyName` is empty on a sheet that is for no one company. */
export const entrySheetFieldsSchema = entrySheetContentSchema.extend({
  companyName: createTextSchema(MAX_NAME_LENGTH),
});
export type EntrySheetFields = z.output<typeof entrySheetFieldsSchema>;

/** `studentProfiles/{userId}/entrySheets/{entrySheetId}` */
export const entrySheetSchema = z.object({
  id: idSchema,
  ...entrySheetFieldsSchema.shape,
  /** The posting that the sheet was started for. */
  postingId: idSchema.nullable(),
  /** Counts saves, so that a stale draft is detected. */
  revision: z.int(),
  updatedAt: instantSchema,
});
export type EntrySheet = z.output<typeof entrySheetSchema>;
