import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { sendWantToTalk } from '../../../functions/src/interests/sendWantToTalk';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createInterest, createThread } from '../../support/creators';
import {
  createOffer,
  createPairBlock,
  createParties,
  listFailureReasons,
  readInterest,
} from '../../support/interests';

async function setUp(profile: Parameters<typeof createParties>[1] = {}) {
  const context = createTestContext();
  context.setNow('2027-01-11T03:00:00Z');
  const parties = await createParties(context, profile);
  const sendRequest = (callerId: string | null = parties.student.id) =>
    sendWantToTalk(context, buildCaller(callerId), { companyId: parties.company.id, message: 'Hello' });
  return { context, parties, sendRequest };
}

describe('sendWantToTalk', () => {
  it('creates a pending interest that expires in 30 days', async () => {
    const { context, parties, sendRequest } = await setUp();

    await sendRequest();

    expect(await readInterest(context, parties, 'want_to_talk')).toMatchObject({
      status: 'pending',
      message: 'Hello',
      studentName: parties.student.fullName,
      companyName: parties.company.name,
      expiresAt: Date.parse('2027-02-10T03:00:00Z'),
    });
  });

  it("notifies the company's recruiter", async () => {
    const { context, parties, sendRequest } = await setUp();

    await sendRequest();

    expect(context.sentPushes).toMatchObject([
      { userId: parties.recruiter.id, url: 'engawa://students?segment=want_to_talk', badgeCount: 1 },
    ]);
  });

  it('accepts a hidden student', async () => {
    const { sendRequest } = await setUp({ visible: false });

    await expect(sendRequest()).resolves.toEqual({});
  });

  it('accepts one of two simultaneous requests', async () => {
    const { sendRequest } = await setUp();

    const results = await Promise.allSettled([sendRequest(), sendRequest()]);

    expect(listFailureReasons(results)).toEqual(['interest_duplicate']);
  });

  it.each(['pending', 'declined'] as const)('refuses a second one when the first is %s', async (status) => {
    const { context, parties, sendRequest } = await setUp();
    await createInterest(context, parties, { status });

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'interest_duplicate' });
  });

  it('replaces one that is past expiresAt', async () => {
    const { context, parties, sendRequest } = await setUp();
    await createInterest(context, parties);
    context.setNow(addDays(context.getNow(), 30));

    await sendRequest();

    expect(await readInterest(context, parties, 'want_to_talk')).toMatchObject({
      createdAt: context.getNow().getTime(),
    });
  });

  it("refuses while the company's offer is pending", async () => {
    const { context, parties, sendRequest } = await setUp();
    await createOffer(context, parties);

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'interest_counterpart_pending' });
  });

  it('refuses a pair that has a thread', async () => {
    const { context, parties, sendRequest } = await setUp();
    await createThread(context, parties);

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'already_matched' });
  });

  it.each(['student', 'recruiter'] as const)('refuses a pair that the %s has blocked', async (side) => {
    const { context, parties, sendRequest } = await setUp();
    await createPairBlock(context, parties, side);

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'blocked' });
  });

  it.each(['suspended', 'closed'])('refuses a company whose status is %s', async (status) => {
    const { context, parties, sendRequest } = await setUp();
    await context.firestore.doc(`companies/${parties.company.id}`).update({ status });

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'company_unavailable' });
  });

  it('refuses a student without a school', async () => {
    const { sendRequest } = await setUp({ school: '' });

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'profile_incomplete' });
  });

  it("refuses a student's 51st request in a day", async () => {
    const { sendRequest } = await setUp();
    for (let requestCount = 0; requestCount < 50; requestCount++) await Promise.allSettled([sendRequest()]);

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'rate_limited' });
  });

  it('refuses a guest', async () => {
    const { sendRequest } = await setUp();

    await expect(sendRequest(null)).rejects.toMatchObject({ reason: 'unauthenticated' });
  });

  it('refuses a recruiter', async () => {
    const { parties, sendRequest } = await setUp();

    await expect(sendRequest(parties.recruiter.id)).rejects.toMatchObject({ reason: 'forbidden' });
  });
});
