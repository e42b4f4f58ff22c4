import { z } from 'zod';
import { entrySheetContentSchema } from '../entrySheets';
import { resumeSnapshotSchema } from '../resume';
import { compositeIdSchema, idSchema, instantSchema } from '../schemas';

export const APPLICATION_STATUSES = [
  'submitted',
  'reviewing',
  'interview',
  'offer',
  'rejected',
  'withdrawn',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

/** `applications/{postingId}_{studentId}`, with the résumé and entry sheet as submitted. */
export const applicationSchema = z.object({
  id: compositeIdSchema,
  postingId: idSchema,
  postingTitle: z.string(),
  companyId: idSchema,
  companyName: z.string(),
  studentId: idSchema,
  status: z.enum(APPLICATION_STATUSES),
  offerResponse: z.enum(['accepted', 'declined']).nullable(),
  /** Null once the student has deleted their account. */
  resume: resumeSnapshotSchema.nullable(),
  entrySheet: entrySheetContentSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Application = z.output<typeof applicationSchema>;

export function buildApplicationId(postingId: string, studentId: string): string {
  return `${postingId}_${studentId}`;
}
