import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { sendOffer } from '../../../functions/src/interests/sendOffer';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createInterest, createStudent } from '../../support/creators';
import { createOffer, createParties, listFailureReasons, readInterest } from '../../support/interests';

async function setUp(profile: Parameters<typeof createParties>[1] = {}) {
  const context = createTestContext();
  context.setNow('2027-01-11T03:00:00Z');
  const parties = await createParties(context, profile);
  const quotaReference = context.firestore.doc(`offerQuotas/${parties.company.id}`);
  const sendRequest = (studentId = parties.student.id, callerId = parties.recruiter.id) =>
    sendOffer(context, buildCaller(callerId), { studentId, message: 'Shall we talk?' });
  const readQuota = async () => (await quotaReference.get()).data();
  return { context, parties, quotaReference, sendRequest, readQuota };
}

describe('sendOffer', () => {
  it('creates a pending offer from the recruiter', async () => {
    const { context, parties, sendRequest } = await setUp();

    await sendRequest();

    expect(await readInterest(context, parties, 'offer')).toMatchObject({
      status: 'pending',
      senderId: parties.recruiter.id,
      message: 'Shall we talk?',
    });
  });

  it('notifies the student', async () => {
    const { context, parties, sendRequest } = await setUp();

    await sendRequest();

    expect(context.sentPushes).toMatchObject([
      { userId: parties.student.id, url: 'engawa://offers?segment=offer' },
    ]);
  });

  it.each([{ visible: false }, { fullName: '' }, { school: ' ' }, { gradYear: null }])(
    'refuses a student with %o',
    async (profile) => {
      const { sendRequest } = await setUp(profile);

      await expect(sendRequest()).rejects.toMatchObject({ reason: 'student_unavailable' });
    },
  );

  it.each([{ isSuspended: true }, { deletedAt: 1 }])(
    'refuses a student whose account has %o',
    async (user) => {
      const { context, sendRequest } = await setUp();
      const student = await createStudent(context, {}, user);

      await expect(sendRequest(student.id)).rejects.toMatchObject({ reason: 'student_unavailable' });
    },
  );

  it("refuses while the student's Want to talk is pending", async () => {
    const { context, parties, sendRequest } = await setUp();
    await createInterest(context, parties);

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'interest_counterpart_pending' });
  });

  it('refuses a student as the caller', async () => {
    const { parties, sendRequest } = await setUp();

    await expect(sendRequest(parties.student.id, parties.student.id)).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });
});

describe('the monthly offer limit', () => {
  it('counts an offer', async () => {
    const { sendRequest, readQuota } = await setUp();

    await sendRequest();

    expect(await readQuota()).toEqual({ month: '2027-01', usedCount: 1 });
  });

  it('does not count a refused offer', async () => {
    const { context, parties, sendRequest, readQuota } = await setUp();
    await createOffer(context, parties);

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'interest_duplicate' });

    expect(await readQuota()).toBeUndefined();
  });

  it('counts two simultaneous offers to one student once', async () => {
    const { sendRequest, readQuota } = await setUp();

    await Promise.allSettled([sendRequest(), sendRequest()]);

    expect(await readQuota()).toMatchObject({ usedCount: 1 });
  });

  it('is 100 unless the operator sets another', async () => {
    const { quotaReference, sendRequest } = await setUp();
    await quotaReference.set({ month: '2027-01', usedCount: 100 });

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'offer_limit_reached' });
  });

  it('starts again in a new month, and keeps monthlyLimit', async () => {
    const { quotaReference, sendRequest, readQuota } = await setUp();
    await quotaReference.set({ monthlyLimit: 5, month: '2026-12', usedCount: 5 });

    await sendRequest();

    expect(await readQuota()).toEqual({ monthlyLimit: 5, month: '2027-01', usedCount: 1 });
  });

  it('admits exactly 5 of 20 simultaneous offers when monthlyLimit is 5', async () => {
    const { context, quotaReference, sendRequest } = await setUp();
    await quotaReference.set({ monthlyLimit: 5 });
    const students = await Promise.all(range(20).map(() => createStudent(context)));

    const results = await Promise.allSettled(students.map(({ id }) => sendRequest(id)));

    expect(listFailureReasons(results)).toEqual(Array(15).fill('offer_limit_reached'));
    expect((await context.firestore.collection('interests').get()).size).toBe(5);
  });
});
