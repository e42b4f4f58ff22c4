import { describe, expect, it } from 'vitest';
import { expireInterests } from '../../../functions/src/interests/expireInterests';
import { createTestContext } from '../../support/createTestContext';
import { createOffer, createParties, readInterest } from '../../support/interests';

describe('expireInterests', () => {
  it.each([
    { status: 'pending', offsetMs: 0, expectedStatus: 'expired' },
    { status: 'pending', offsetMs: -1, expectedStatus: 'pending' },
    { status: 'accepted', offsetMs: 1, expectedStatus: 'accepted' },
  ] as const)(
    'stores $expectedStatus for $status at $offsetMs ms from expiresAt',
    async ({ status, offsetMs, expectedStatus }) => {
      const context = createTestContext();
      const parties = await createParties(context);
      const { expiresAt } = await createOffer(context, parties, { status });
      context.setNow(expiresAt + offsetMs);

      await expireInterests(context);

      expect(await readInterest(context, parties, 'offer')).toMatchObject({ status: expectedStatus });
    },
  );
});
