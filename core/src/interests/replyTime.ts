import { millisecondsInDay } from 'date-fns/constants';
import { median } from 'es-toolkit/math';
import type { Interest } from './interest';

const MIN_SAMPLE_COUNT = 5;
const MAX_SHOWN_DAYS = 3;

type ReplyRecord = Pick<Interest, 'createdAt' | 'respondedAt' | 'closureReason'>;

/** The company could not be expected to answer one that the server closed, or that is under a day old. */
function isSample({ createdAt, respondedAt, closureReason }: ReplyRecord, now: Date): boolean {
  if (respondedAt !== null) return true;
  return closureReason === null && now.getTime() - createdAt > millisecondsInDay;
}

/**
 * The median time that a company takes to answer `wantToTalks`, rounded up to days, where an unanswered
 * one counts as Infinity. Null below MIN_SAMPLE_COUNT samples, and above MAX_SHOWN_DAYS.
 */
export function calculateReplyTimeDays(wantToTalks: ReplyRecord[], now: Date): number | null {
  const durationsMs = wantToTalks
    .filter((record) => isSample(record, now))
    .map(({ createdAt, respondedAt }) => (respondedAt ?? Infinity) - createdAt);
  if (durationsMs.length < MIN_SAMPLE_COUNT) return null;
  const dayCount = Math.max(1, Math.ceil(median(durationsMs) / millisecondsInDay));
  return dayCount <= MAX_SHOWN_DAYS ? dayCount : null;
}
