import { addMinutes } from 'date-fns';
import { describe, expect, it, vi } from 'vitest';
import { deleteAccount } from '../../../functions/src/account/deleteAccount';
import { eraseAccountData } from '../../../functions/src/account/eraseAccountData';
import { finishAccountDeletions } from '../../../functions/src/account/finishAccountDeletions';
import { listReports, readFields, readMeeting, serializeDatabase } from '../../support/account';
import { listMessageBodies, readThread } from '../../support/chat';
import { buildCaller, createTestContext, type TestContext } from '../../support/createTestContext';
import { createStudent } from '../../support/creators';
import { createReservation, readSeatCounts } from '../../support/events';
import { createOffer, createParties, readInterest } from '../../support/interests';
import { generateStorageKey } from '../../support/media';
import { createFullHistory, MARKERS } from './accountFixtures';

type Role = keyof typeof MARKERS;

/** Each test has its own project, so that a scan sees only its history. */
async function arrangeHistory(role: Role) {
  const context = createTestContext();
  const history = await createFullHistory(context, role);
  const user = history[role];
  const traces = [MARKERS[role], user.phone, ...history.fileKeys[role]];

  async function findTraces() {
    const lines = [...(await serializeDatabase(context)), ...context.storedObjects.keys()];
    return lines.filter((line) => traces.some((trace) => line.includes(trace)));
  }
  return { ...history, context, user, findTraces };
}

function requestDeletion(context: TestContext, userId: string) {
  return deleteAccount(context, buildCaller(userId), { closesCompany: false });
}

async function deleteAndErase(context: TestContext, userId: string) {
  await requestDeletion(context, userId);
  await eraseAccountData(context, userId);
}

function runScheduleLater(context: TestContext) {
  context.setNow(addMinutes(context.getNow(), 60));
  return finishAccountDeletions(context);
}

describe.each([
  { role: 'student', otherRole: 'recruiter' },
  { role: 'recruiter', otherRole: 'student' },
] as const)('deleting a $role', ({ role, otherRole }) => {
  it('leaves none of their name, number, text or media in any document or file', async () => {
    const { context, user, findTraces } = await arrangeHistory(role);
    expect((await findTraces()).length).toBeGreaterThan(10);

    await deleteAndErase(context, user.id);

    expect(await findTraces()).toEqual([]);
  });

  it.each([1, 2])('finishes by schedule when file deletion %i fails', async (failingCallNumber) => {
    const { context, user, findTraces } = await arrangeHistory(role);
    let callCount = 0;
    vi.spyOn(context.objectStorage, 'deleteObject').mockImplementation((key) =>
      ++callCount === failingCallNumber
        ? Promise.reject(new Error('storage is unavailable'))
        : Promise.resolve(void context.storedObjects.delete(key)),
    );
    await expect(deleteAndErase(context, user.id)).rejects.toThrow('storage is unavailable');

    await runScheduleLater(context);

    expect(await findTraces()).toEqual([]);
  });

  it('finishes by schedule when the trigger never runs', async () => {
    const { context, user, findTraces } = await arrangeHistory(role);
    await requestDeletion(context, user.id);

    await runScheduleLater(context);

    expect(await findTraces()).toEqual([]);
  });

  it('deletes the Auth user and the settings', async () => {
    const { context, user } = await arrangeHistory(role);

    await deleteAndErase(context, user.id);

    await expect(context.auth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    expect(await readFields(context, `userSettings/${user.id}`)).toBeUndefined();
  });

  it(`keeps the ${otherRole}'s messages and files`, async () => {
    const { context, user, thread, fileKeys } = await arrangeHistory(role);

    await deleteAndErase(context, user.id);

    expect(await listMessageBodies(context, thread.id)).toContain(`${MARKERS[otherRole]} message`);
    expect([...context.storedObjects.keys()].sort()).toEqual(fileKeys[otherRole].sort());
  });

  it('keeps their report without its comment', async () => {
    const { context, user } = await arrangeHistory(role);

    await deleteAndErase(context, user.id);

    expect(await listReports(context, user.id)).toMatchObject([{ reason: 'harassment', comment: '' }]);
  });
});

describe('deleting a student', () => {
  it('closes their threads and cancels their meetings', async () => {
    const { context, student, thread, meeting } = await arrangeHistory('student');

    await deleteAndErase(context, student.id);

    const closureReason = 'student_deleted';
    expect(await readThread(context, thread.id)).toMatchObject({ isOpen: false, closureReason });
    expect(await readMeeting(context, meeting.id)).toMatchObject({ status: 'cancelled', closureReason });
  });

  it('frees their seat', async () => {
    const { context, student, event } = await arrangeHistory('student');

    await deleteAndErase(context, student.id);

    expect(await readSeatCounts(context, event.id)).toEqual({ reservationCount: 0, documentCount: 0 });
  });

  it('withdraws an undecided application', async () => {
    const { context, student, application } = await arrangeHistory('student');

    await deleteAndErase(context, student.id);

    expect(await readFields(context, `applications/${application.id}`)).toMatchObject({
      status: 'withdrawn',
    });
  });

  it('deletes a chat image that was never sent', async () => {
    const { context, student, thread } = await arrangeHistory('student');
    const storageKey = generateStorageKey('threads', thread.id);
    context.storedObjects.set(storageKey, Date.now());

    await deleteAndErase(context, student.id);

    expect(context.storedObjects.has(storageKey)).toBe(false);
  });

  it('erases by schedule a write that arrived after the first pass', async () => {
    const { context, student, event, findTraces } = await arrangeHistory('student');
    await deleteAndErase(context, student.id);
    await createReservation(context, event, student);

    await runScheduleLater(context);

    expect(await findTraces()).toEqual([]);
  });
});

describe('deleting a recruiter', () => {
  it('leaves the thread open, and cancels their meeting', async () => {
    const { context, recruiter, thread, meeting } = await arrangeHistory('recruiter');

    await deleteAndErase(context, recruiter.id);

    expect(await readThread(context, thread.id)).toMatchObject({ isOpen: true });
    expect(await readMeeting(context, meeting.id)).toMatchObject({ closureReason: 'recruiter_unavailable' });
  });

  it('ends their pending offer', async () => {
    const context = createTestContext();
    const parties = await createParties(context);
    await createOffer(context, parties);
    await deleteAccount(context, buildCaller(parties.recruiter.id), { closesCompany: true });

    await eraseAccountData(context, parties.recruiter.id);

    expect(await readInterest(context, parties, 'offer')).toMatchObject({ status: 'expired', message: '' });
  });

  it('erases their messages at a company that removed them', async () => {
    const { context, recruiter, findTraces } = await arrangeHistory('recruiter');
    await context.firestore
      .doc(`users/${recruiter.id}`)
      .update({ companyId: null, removalReason: 'removed' });

    await deleteAndErase(context, recruiter.id);

    expect(await findTraces()).toEqual([]);
  });
});

describe('finishAccountDeletions', () => {
  it('removes the job once its erasure succeeds', async () => {
    const context = createTestContext();
    const student = await createStudent(context);
    await requestDeletion(context, student.id);

    await runScheduleLater(context);

    expect(await readFields(context, `deletionJobs/${student.id}`)).toBeUndefined();
  });

  it('keeps the job while its erasure fails', async () => {
    const context = createTestContext();
    const student = await createStudent(context);
    await requestDeletion(context, student.id);
    vi.spyOn(context.objectStorage, 'listObjects').mockRejectedValue(new Error('storage is unavailable'));

    await runScheduleLater(context);

    expect(await readFields(context, `deletionJobs/${student.id}`)).toBeDefined();
  });
});

it('refuses to erase an account that is not deleted', async () => {
  const context = createTestContext();
  const student = await createStudent(context);

  await expect(eraseAccountData(context, student.id)).rejects.toThrow('expected a deleted account');
});
