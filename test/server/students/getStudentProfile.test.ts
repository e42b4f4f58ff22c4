import { describe, expect, it } from 'vitest';
import { getStudentProfile } from '../../../functions/src/students/getStudentProfile';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createCompany, createInterest, createThread } from '../../support/creators';
import { createOffer, createPairBlock, createParties } from '../../support/interests';

const UNAVAILABLE = { reason: 'student_unavailable' };

async function setUp(profile: Parameters<typeof createParties>[1] = {}) {
  const context = createTestContext();
  const parties = await createParties(context, profile);
  const fetchProfile = (callerId = parties.recruiter.id) =>
    getStudentProfile(context, buildCaller(callerId), { studentId: parties.student.id });
  return { context, parties, fetchProfile };
}

describe('getStudentProfile', () => {
  it('returns a visible student, who accepts offers', async () => {
    const { fetchProfile } = await setUp({ selfPr: 'I repair bicycles.' });

    expect(await fetchProfile()).toMatchObject({
      profile: { selfPr: 'I repair bicycles.' },
      acceptsOffers: true,
    });
  });

  it('returns no contact details, birth date, gender or QR token, even after a match', async () => {
    const privateFields = {
      birthDate: '2005-04-01',
      gender: 'Non-binary',
      postalCode: '1000001',
      address: 'Chiyoda 1-1',
      email: 'hana@example.com',
    };
    const { context, parties, fetchProfile } = await setUp(privateFields);
    await createThread(context, parties);

    const response = JSON.stringify(await fetchProfile());

    const privateValues = [...Object.values(privateFields), parties.student.phone, parties.student.qrToken];
    expect(privateValues.filter((value) => response.includes(value))).toEqual([]);
  });

  it.each(['student', 'recruiter'] as const)(
    'refuses a matched pair that the %s has blocked',
    async (side) => {
      const { context, parties, fetchProfile } = await setUp();
      await Promise.all([createThread(context, parties), createPairBlock(context, parties, side)]);

      await expect(fetchProfile()).rejects.toMatchObject(UNAVAILABLE);
    },
  );

  it.each([{ isSuspended: true }, { deletedAt: new Date(0) }])(
    'refuses an account with %j',
    async (fields) => {
      const { context, parties, fetchProfile } = await setUp();
      await context.firestore.doc(`users/${parties.student.id}`).update(fields);

      await expect(fetchProfile()).rejects.toMatchObject(UNAVAILABLE);
    },
  );

  it('refuses a student as the caller', async () => {
    const { parties, fetchProfile } = await setUp();

    await expect(fetchProfile(parties.student.id)).rejects.toMatchObject({ reason: 'forbidden' });
  });
});

describe('getStudentProfile for a hidden student', () => {
  it('is refused without any contact', async () => {
    const { fetchProfile } = await setUp({ visible: false });

    await expect(fetchProfile()).rejects.toMatchObject(UNAVAILABLE);
  });

  it.each([
    ['a pending Want to talk', createInterest],
    ['a thread', createThread],
  ])('is allowed through %s', async (_contact, createContact) => {
    const { context, parties, fetchProfile } = await setUp({ visible: false });
    await createContact(context, parties);

    expect(await fetchProfile()).toMatchObject({ acceptsOffers: false });
  });

  it('is allowed through an application', async () => {
    const { context, parties, fetchProfile } = await setUp({ visible: false });
    await context.firestore
      .collection('applications')
      .add({ companyId: parties.company.id, studentId: parties.student.id });

    expect(await fetchProfile()).toMatchObject({ acceptsOffers: false });
  });

  it.each(['declined', 'expired'] as const)('is refused once the Want to talk is %s', async (status) => {
    const { context, parties, fetchProfile } = await setUp({ visible: false });
    await createInterest(context, parties, { status });

    await expect(fetchProfile()).rejects.toMatchObject(UNAVAILABLE);
  });

  it("is refused through the company's own offer", async () => {
    const { context, parties, fetchProfile } = await setUp({ visible: false });
    await createOffer(context, parties);

    await expect(fetchProfile()).rejects.toMatchObject(UNAVAILABLE);
  });

  it('is refused through a Want to talk to another company', async () => {
    const { context, parties, fetchProfile } = await setUp({ visible: false });
    await createInterest(context, { company: await createCompany(context), student: parties.student });

    await expect(fetchProfile()).rejects.toMatchObject(UNAVAILABLE);
  });
});
