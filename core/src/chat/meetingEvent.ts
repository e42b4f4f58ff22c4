import { z } from 'zod';
import { idSchema, instantSchema } from '../schemas';

/** `declined` means that none of the proposed times fits. */
export const MEETING_STATUSES = ['proposed', 'confirmed', 'declined', 'cancelled'] as const;
export type MeetingStatus = (typeof MEETING_STATUSES)[number];

/** A meeting's change to `status`. As a message, it is ordered, counted as unread and notified like any other. */
export const meetingEventSchema = z.object({
  meetingId: idSchema,
  status: z.enum(MEETING_STATUSES),
  proposedTimeCount: z.int(),
  startsAt: instantSchema.nullable(),
});
export type MeetingEvent = z.output<typeof meetingEventSchema>;
