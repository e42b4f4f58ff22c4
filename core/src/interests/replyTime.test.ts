import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { calculateReplyTimeDays } from './replyTime';

const now = new Date('2027-01-11T03:00:00Z');

/** `replyHours` is null for an unanswered interest. */
function buildRecord(replyHours: number | null, ageHours = 240) {
  const createdAt = now.getTime() - ageHours * millisecondsInHour;
  const respondedAt = replyHours === null ? null : createdAt + replyHours * millisecondsInHour;
  return { createdAt, respondedAt, closureReason: null };
}

const fastReplies = [1, 1, 1, 1, 1].map((hours) => buildRecord(hours));

describe('calculateReplyTimeDays', () => {
  it.each([
    { replyHours: [1, 1, 1, 1], expectedDays: null },
    { replyHours: [0, 0, 0, 0, 0], expectedDays: 1 },
    { replyHours: [1, 2, 24, 90, 200], expectedDays: 1 },
    { replyHours: [1, 2, 25, 30, 40], expectedDays: 2 },
    { replyHours: [72, 72, 72, 72, 72], expectedDays: 3 },
    { replyHours: [1, 1, 73, 73, 73], expectedDays: null },
    { replyHours: [1, 1, 1, null, null], expectedDays: 1 },
    { replyHours: [1, 1, null, null, null], expectedDays: null },
    { replyHours: [1, 1, 1, null, null, null], expectedDays: null },
  ])('gives $expectedDays for replies after $replyHours hours', ({ replyHours, expectedDays }) => {
    const records = replyHours.map((hours) => buildRecord(hours));

    expect(calculateReplyTimeDays(records, now)).toBe(expectedDays);
  });

  it('ignores unanswered interests that are under a day old', () => {
    const newRecords = Array.from({ length: 10 }, () => buildRecord(null, 23));

    expect(calculateReplyTimeDays([...fastReplies, ...newRecords], now)).toBe(1);
  });

  it('ignores interests that the server closed', () => {
    const closedRecords = Array.from({ length: 10 }, () => ({
      ...buildRecord(null),
      closureReason: 'student_deleted' as const,
    }));

    expect(calculateReplyTimeDays([...fastReplies, ...closedRecords], now)).toBe(1);
  });
});
