import type { Role } from '../auth';
import type { Interest, InterestDirection } from './interest';
import { getInterestStatus } from './interestStatus';

export const SENT_DIRECTIONS: Record<Role, InterestDirection> = {
  student: 'want_to_talk',
  recruiter: 'offer',
};
export const RECEIVED_DIRECTIONS: Record<Role, InterestDirection> = {
  student: 'offer',
  recruiter: 'want_to_talk',
};

/** What exists between a company and a student, from the point of view of one of them. */
export interface PairRecords {
  sentInterest: Interest | null;
  receivedInterest: Interest | null;
  hasThread: boolean;
}

/** Only `none` allows sending an interest. */
export type Relationship =
  { kind: 'none' | 'matched' } | { kind: 'received' | 'sent' | 'declined'; interest: Interest };

export function getRelationship(
  { sentInterest, receivedInterest, hasThread }: PairRecords,
  now: Date,
): Relationship {
  if (hasThread) return { kind: 'matched' };
  if (receivedInterest && getInterestStatus(receivedInterest, now) === 'pending') {
    return { kind: 'received', interest: receivedInterest };
  }
  if (sentInterest === null) return { kind: 'none' };
  const sentStatus = getInterestStatus(sentInterest, now);
  if (sentStatus === 'expired') return { kind: 'none' };
  return { kind: sentStatus === 'declined' ? 'declined' : 'sent', interest: sentInterest };
}
