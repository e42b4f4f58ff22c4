import type { InterestDirection } from '@engawa/core';
import { addDays, addHours } from 'date-fns';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { refreshReplyTimes, updateReplyTime } from '../../../functions/src/interests/updateReplyTime';
import { createTestContext } from '../../support/createTestContext';
import { createCompany, createInterest, createStudent } from '../../support/creators';

/** A company with five interests that were each answered after 30 hours. */
async function setUp(direction: InterestDirection) {
  const context = createTestContext();
  const company = await createCompany(context);
  const respondedAt = addHours(context.getNow(), 30).getTime();
  for (const student of await Promise.all(range(5).map(() => createStudent(context)))) {
    await createInterest(context, { company, student }, { direction, status: 'declined', respondedAt });
  }
  const readReplyTimeDays = async () =>
    (await context.firestore.doc(`companies/${company.id}`).get()).get('replyTimeDays');
  return { context, company, readReplyTimeDays };
}

describe('updateReplyTime', () => {
  it("stores the company's replyTimeDays", async () => {
    const { context, company, readReplyTimeDays } = await setUp('want_to_talk');

    await updateReplyTime(context, company.id);

    expect(await readReplyTimeDays()).toBe(2);
  });

  it('ignores how fast students answer offers', async () => {
    const { context, company, readReplyTimeDays } = await setUp('offer');

    await updateReplyTime(context, company.id);

    expect(await readReplyTimeDays()).toBeNull();
  });
});

describe('refreshReplyTimes', () => {
  it('clears replyTimeDays once the replies are over 90 days old', async () => {
    const { context, company, readReplyTimeDays } = await setUp('want_to_talk');
    await updateReplyTime(context, company.id);
    context.setNow(addDays(context.getNow(), 91));

    await refreshReplyTimes(context);

    expect(await readReplyTimeDays()).toBeNull();
  });
});
