import { describe, expect, it } from 'vitest';
import { getSideReadAt } from './getSideReadAt';

const READ_STATES = [
  { id: 'recruiter-1', readAt: 20 },
  { id: 'student', readAt: 30 },
  { id: 'recruiter-2', readAt: 10 },
];

describe('getSideReadAt', () => {
  it("returns the student's own readAt", () => {
    expect(getSideReadAt(READ_STATES, 'student', 'student')).toBe(30);
  });

  it('returns the latest readAt among the recruiters', () => {
    expect(getSideReadAt(READ_STATES, 'student', 'recruiter')).toBe(20);
  });

  it('returns 0 for a side without a read state', () => {
    expect(getSideReadAt([{ id: 'student', readAt: 30 }], 'student', 'recruiter')).toBe(0);
  });
});
