import { describe, expect, it } from 'vitest';
import { getInterestStatus } from './interestStatus';

const expiresAt = Date.parse('2027-02-10T03:00:00Z');

describe('getInterestStatus', () => {
  it.each([
    { status: 'pending', offsetMs: -1, expectedStatus: 'pending' },
    { status: 'pending', offsetMs: 0, expectedStatus: 'expired' },
    { status: 'accepted', offsetMs: 1, expectedStatus: 'accepted' },
    { status: 'declined', offsetMs: 1, expectedStatus: 'declined' },
  ] as const)(
    'gives $expectedStatus for $status at $offsetMs ms from expiresAt',
    ({ status, offsetMs, expectedStatus }) => {
      expect(getInterestStatus({ status, expiresAt }, new Date(expiresAt + offsetMs))).toBe(expectedStatus);
    },
  );
});
