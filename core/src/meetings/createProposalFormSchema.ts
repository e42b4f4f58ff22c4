import type { ValidationCode } from '../schemas';
import { type MeetingProposal, meetingProposalSchema } from './contracts';
import type { Meeting } from './meeting';
import { hasTimeClash } from './meetingTimes';

/** Marks each proposed time that has passed, is repeated, or overlaps one of the recruiter's `meetings`. */
export function createProposalFormSchema(
  meetings: readonly Meeting[],
  nowMs: number,
): typeof meetingProposalSchema {
  function findViolation(proposal: MeetingProposal, time: number, index: number): ValidationCode | null {
    if (time <= nowMs) return 'past_date';
    if (proposal.proposedTimes.indexOf(time) < index) return 'duplicate_time';
    return hasTimeClash(time, proposal.durationMinutes, meetings) ? 'booked_time' : null;
  }

  return meetingProposalSchema.superRefine((proposal, context) => {
    proposal.proposedTimes.forEach((time, index) => {
      const message = findViolation(proposal, time, index);
      if (message) context.addIssue({ code: 'custom', message, path: ['proposedTimes', index] });
    });
  });
}
