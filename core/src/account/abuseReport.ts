import { z } from 'zod';
import { ROLES } from '../auth';
import { compositeIdSchema, createTextSchema, idSchema, instantSchema } from '../schemas';

export const REPORT_REASONS = ['harassment', 'misleading', 'spam', 'inappropriate', 'other'] as const;
export const MAX_REPORT_COMMENT_LENGTH = 1_000;

/** The screen that the report was made from. */
export const reportSourceSchema = z.enum(['chat', 'company', 'student']);
export type ReportSource = z.output<typeof reportSourceSchema>;

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'required'),
  comment: createTextSchema(MAX_REPORT_COMMENT_LENGTH),
});

/** `abuseReports/{reporterId}_{requestId}`. It copies no name or message, so a deletion leaves none here. */
export const abuseReportSchema = z.object({
  id: compositeIdSchema,
  reporterId: idSchema,
  /** A student reports the company, and a recruiter the student. */
  reporterRole: z.enum(ROLES),
  companyId: idSchema,
  studentId: idSchema,
  source: reportSourceSchema,
  ...reportFormSchema.shape,
  createdAt: instantSchema,
});
export type AbuseReport = z.output<typeof abuseReportSchema>;
