import { describe, expect, it } from 'vitest';
import { exportAccountData } from '../../../functions/src/account/exportAccountData';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createStudent } from '../../support/creators';
import { createPairBlock, createParties } from '../../support/interests';
import { createFullHistory, MARKERS } from './accountFixtures';

const context = createTestContext();
const { student, recruiter, event, fileKeys } = await createFullHistory(context);

async function exportJson(userId: string | null) {
  return (await exportAccountData(context, buildCaller(userId), {})).json;
}

describe("a student's export", async () => {
  const data = JSON.parse(await exportJson(student.id));

  it('holds what they wrote and did', () => {
    expect(data).toMatchObject({
      account: { phone: student.phone },
      profile: { fullName: student.fullName, address: student.address },
      settings: { language: 'en' },
      entrySheets: [{ title: `${MARKERS.student} sheet` }],
      applications: [{ resume: { fullName: student.fullName } }],
      eventReservations: [{ eventId: event.id }],
      meetings: [{ status: 'confirmed' }],
      blocks: [{ side: 'student' }],
      reports: [{ comment: `${MARKERS.student} report` }],
      sentMessages: [{ body: '' }, { body: `${MARKERS.student} message` }],
    });
  });

  it('links to each of their files', () => {
    expect(data.files.map(({ url }: { url: string }) => url).sort()).toEqual(
      fileKeys.student.map((key) => `https://storage.test/download/${key}`).sort(),
    );
  });

  it('writes instants in ISO 8601', () => {
    expect(data.profile.updatedAt).toBe(new Date(student.updatedAt).toISOString());
  });

  it('lists devices without their tokens', () => {
    expect(data.devices).toEqual([{ platform: 'ios', registeredAt: expect.any(String) }]);
  });
});

describe("a recruiter's export", async () => {
  const json = await exportJson(recruiter.id);

  it('holds what they wrote', () => {
    expect(JSON.parse(json)).toMatchObject({
      profile: { displayName: recruiter.displayName },
      offers: [{ message: `${MARKERS.recruiter} offer` }],
      sentMessages: [{ body: '' }, { body: `${MARKERS.recruiter} message` }],
    });
  });

  it("holds none of a student's name or text", () => {
    expect(json).not.toContain(MARKERS.student);
  });
});

it("leaves out a company's block of the student", async () => {
  const parties = await createParties(context);
  await createPairBlock(context, parties, 'recruiter');

  expect(JSON.parse(await exportJson(parties.student.id)).blocks).toEqual([]);
});

it('is open to a suspended user', async () => {
  const { id, fullName } = await createStudent(context, {}, { isSuspended: true });

  expect(JSON.parse(await exportJson(id)).profile.fullName).toBe(fullName);
});

it('refuses a guest', async () => {
  await expect(exportJson(null)).rejects.toMatchObject({ reason: 'unauthenticated' });
});
