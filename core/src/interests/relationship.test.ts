import { describe, expect, it } from 'vitest';
import type { Interest, InterestStatus } from './interest';
import { getRelationship } from './relationship';

const now = new Date('2027-01-11T03:00:00Z');

function buildInterest(status: InterestStatus | null) {
  return status && ({ status, expiresAt: now.getTime() + 1 } as Interest);
}

describe('getRelationship', () => {
  it.each([
    { sent: null, received: null, hasThread: false, expectedKind: 'none' },
    { sent: 'pending', received: null, hasThread: false, expectedKind: 'sent' },
    { sent: 'declined', received: null, hasThread: false, expectedKind: 'declined' },
    { sent: 'expired', received: null, hasThread: false, expectedKind: 'none' },
    { sent: null, received: 'pending', hasThread: false, expectedKind: 'received' },
    { sent: null, received: 'declined', hasThread: false, expectedKind: 'none' },
    { sent: 'declined', received: 'pending', hasThread: false, expectedKind: 'received' },
    { sent: 'pending', received: 'pending', hasThread: false, expectedKind: 'received' },
    { sent: 'declined', received: null, hasThread: true, expectedKind: 'matched' },
  ] as const)(
    'is $expectedKind with sent $sent, received $received and hasThread $hasThread',
    ({ sent, received, hasThread, expectedKind }) => {
      const records = {
        sentInterest: buildInterest(sent),
        receivedInterest: buildInterest(received),
        hasThread,
      };

      expect(getRelationship(records, now).kind).toBe(expectedKind);
    },
  );
});
