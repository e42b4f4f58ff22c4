import { z } from 'zod';
import { createRequiredTextSchema, emptySchema, idSchema } from '../schemas';
import { MEETING_KINDS } from './meeting';

export const MAX_PROPOSED_TIME_COUNT = 5;
export const MAX_MEETING_LOCATION_LENGTH = 300;
export const MEETING_DURATIONS_MINUTES = [15, 20, 30, 45, 60, 90, 120] as const;

const startTimeSchema = z
  .int()
  .positive()
  .max(Date.UTC(2100, 0, 1));

/** What a recruiter fills in. */
export const meetingProposalSchema = z.object({
  kind: z.enum(MEETING_KINDS),
  durationMinutes: z.literal(MEETING_DURATIONS_MINUTES),
  isOnline: z.boolean(),
  location: createRequiredTextSchema(MAX_MEETING_LOCATION_LENGTH),
  proposedTimes: z.array(startTimeSchema).min(1, 'required').max(MAX_PROPOSED_TIME_COUNT),
});
export type MeetingProposal = z.output<typeof meetingProposalSchema>;

const meetingRequestSchema = z.object({ meetingId: idSchema });

export const MEETING_CONTRACTS = {
  proposeMeeting: {
    // The app chooses `meetingId`, so that a repeated request creates one meeting.
    request: meetingProposalSchema.extend({ meetingId: idSchema, studentId: idSchema }),
    response: emptySchema,
  },
  confirmMeeting: {
    request: meetingRequestSchema.extend({ startsAt: startTimeSchema }),
    response: emptySchema,
  },
  declineMeeting: { request: meetingRequestSchema, response: emptySchema },
  cancelMeeting: { request: meetingRequestSchema, response: emptySchema },
};
