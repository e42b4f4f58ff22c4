import { z } from 'zod';
import { CLOSURE_REASONS } from '../account';
import { type Role, ROLES } from '../auth';
import { compositeIdSchema, idSchema, instantSchema, storageKeySchema } from '../schemas';
import { storedRecruiterProfileSchema } from '../staff';
import { meetingEventSchema } from './meetingEvent';

/** A company and a student, with the names and pictures that the server copies for lists to show. */
export const pairSchema = z.object({
  companyId: idSchema,
  companyName: z.string(),
  companyLogoKey: storageKeySchema.nullable(),
  studentId: idSchema,
  /** Empty once the student has deleted their account. */
  studentName: z.string(),
  studentPhotoKey: storageKeySchema.nullable(),
});
export type Pair = z.output<typeof pairSchema>;

export function getCounterpartPictureKey(pair: Pair, viewerRole: Role): string | null {
  return viewerRole === 'student' ? pair.companyLogoKey : pair.studentPhotoKey;
}

/** What started a thread. `text` is the interest's message, or the posting's title for an interview. */
export const threadOriginSchema = z.object({
  kind: z.enum(['offer', 'want_to_talk', 'interview']),
  senderId: idSchema,
  text: z.string(),
});
export type ThreadOrigin = z.output<typeof threadOriginSchema>;

const messageSummarySchema = z.object({
  senderId: idSchema,
  senderRole: z.enum(ROLES),
  kind: z.enum(['text', 'image', 'meeting', 'deleted']),
  preview: z.string(),
  meetingEvent: meetingEventSchema.nullable().default(null),
});
export type MessageSummary = z.output<typeof messageSummarySchema>;

/** `threads/{companyId}_{studentId}` */
export const threadSchema = z.object({
  id: compositeIdSchema,
  ...pairSchema.shape,
  origin: threadOriginSchema,
  /** Copies, by ID, of the profiles of the recruiters who have written. Null after an account's deletion. */
  recruiterProfiles: z.record(idSchema, storedRecruiterProfileSchema.nullable()).default({}),
  isOpen: z.boolean(),
  closureReason: z.enum(CLOSURE_REASONS).nullable(),
  createdAt: instantSchema,
  lastMessageAt: instantSchema,
  lastMessage: messageSummarySchema.nullable(),
  studentUnreadCount: z.int(),
  companyUnreadCount: z.int(),
});
export type Thread = z.output<typeof threadSchema>;

/** A company's recruiters share one count: a message that one of them has read is read. */
export const UNREAD_COUNT_FIELDS = {
  student: 'studentUnreadCount',
  recruiter: 'companyUnreadCount',
} as const satisfies Record<Role, keyof Thread>;

export function buildThreadId(companyId: string, studentId: string): string {
  return `${companyId}_${studentId}`;
}

export function parseThreadId(threadId: string): Pick<Pair, 'companyId' | 'studentId'> {
  const [companyId = '', studentId = ''] = threadId.split('_');
  return { companyId, studentId };
}
