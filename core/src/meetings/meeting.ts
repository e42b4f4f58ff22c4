import { z } from 'zod';
import { CLOSURE_REASONS } from '../account';
import { ROLES } from '../auth';
import { MEETING_STATUSES, pairSchema } from '../chat';
import { idSchema, instantSchema } from '../schemas';

/** The student always sees whether a meeting is a casual chat or part of the selection. */
export const MEETING_KINDS = ['casual', 'interview'] as const;
export type MeetingKind = (typeof MEETING_KINDS)[number];

/** `meetings/{meetingId}` */
export const meetingSchema = z.object({
  id: idSchema,
  ...pairSchema.shape,
  /** The recruiter who proposed it. */
  recruiterId: idSchema,
  /** A copy. Empty once the recruiter has deleted their account. */
  recruiterName: z.string(),
  kind: z.enum(MEETING_KINDS),
  isOnline: z.boolean(),
  /** A link when `isOnline`, otherwise an address. */
  location: z.string(),
  durationMinutes: z.int().positive(),
  /** The start times on offer, ascending. A time is removed when the recruiter is booked for it elsewhere. */
  proposedTimes: z.array(instantSchema),
  status: z.enum(MEETING_STATUSES),
  /** The confirmed time. A cancellation keeps it. */
  startsAt: instantSchema.nullable(),
  /** The end of the confirmed time or, until there is one, of the last proposed time. */
  endsAt: instantSchema,
  /** Null when the server cancelled the meeting for `closureReason`. */
  cancelledBy: z.enum(ROLES).nullable(),
  closureReason: z.enum(CLOSURE_REASONS).nullable(),
  createdAt: instantSchema,
});
export type Meeting = z.output<typeof meetingSchema>;

export type ConfirmedMeeting = Meeting & { status: 'confirmed'; startsAt: number };

export function isConfirmedMeeting(meeting: Meeting): meeting is ConfirmedMeeting {
  return meeting.status === 'confirmed' && meeting.startsAt !== null;
}
