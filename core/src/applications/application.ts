import { z } from 'zod';
import { entrySheetContentSchema } from '../entrySheets';
import { resumeSnapshotSchema } from '../resume';
import { compositeIdSchema, idSchema, instantSchema, storageKeySchema } from '../schemas';

export const APPLICATION_STATUSES = [
  'submitted',
  'reviewing',
  'interview',
  'offer',
  'rejected',
  'withdrawn',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

const OFFER_RESPONSES = ['accepted', 'declined'] as const;
export type OfferResponse = (typeof OFFER_RESPONSES)[number];

/** `applications/{postingId}_{studentId}`, with the résumé and entry sheet as submitted. */
export const applicationSchema = z.object({
  id: compositeIdSchema,
  postingId: idSchema,
  postingTitle: z.string(),
  companyId: idSchema,
  companyName: z.string(),
  companyLogoKey: storageKeySchema.nullable().default(null),
  studentId: idSchema,
  status: z.enum(APPLICATION_STATUSES),
  offerResponse: z.enum(OFFER_RESPONSES).nullable(),
  /** Null once the student has deleted their account. */
  resume: resumeSnapshotSchema.nullable(),
  entrySheet: entrySheetContentSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Application = z.output<typeof applicationSchema>;

/** An application without the copies that the student wrote, which may be malformed. */
export const applicationOverviewSchema = applicationSchema.omit({ resume: true, entrySheet: true });
export type ApplicationOverview = z.output<typeof applicationOverviewSchema>;

/** A row of the company's list. It reads only fields whose types the rules check, so it always parses. */
export const applicantSchema = applicationOverviewSchema.extend({
  resume: z
    .object({
      fullName: z.string(),
      school: z.string(),
      gradYear: z.number().nullable(),
      photoKey: storageKeySchema.nullable(),
    })
    .nullable(),
  entrySheet: z.object({ title: z.string() }).nullable(),
});
export type Applicant = z.output<typeof applicantSchema>;

export function buildApplicationId(postingId: string, studentId: string): string {
  return `${postingId}_${studentId}`;
}
