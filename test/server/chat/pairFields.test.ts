import { describe, expect, it } from 'vitest';
import { unblockCounterpart } from '../../../functions/src/account/unblockCounterpart';
import { ensureThread } from '../../../functions/src/chat/ensureThread';
import { handleMessageCreated } from '../../../functions/src/chat/handleMessageCreated';
import { readPair } from '../../../functions/src/chat/readPair';
import { refreshCompanyFields, refreshStudentFields } from '../../../functions/src/chat/refreshPairFields';
import { refreshRecruiterCopies } from '../../../functions/src/staff/recruiterCopies';
import { createApplicationFixture, findApplication } from '../../support/applications';
import { createChat, createMeeting, createMessage, readThread } from '../../support/chat';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createCompany, createInterest, createRecruiter, createStudent } from '../../support/creators';
import { createPairBlock } from '../../support/interests';

const context = createTestContext();

async function createCopies() {
  const chat = await createChat(context);
  const interest = await createInterest(context, chat);
  const meeting = await createMeeting(context, chat, { proposedTimes: [Date.now()] });
  const paths = [`threads/${chat.thread.id}`, `interests/${interest.id}`, `meetings/${meeting.id}`];
  const readCopies = (field: string) =>
    Promise.all(paths.map(async (path) => (await context.firestore.doc(path).get()).get(field)));
  return { ...chat, readCopies };
}

async function renameWhileBlocking(fullName: string) {
  const copies = await createCopies();
  await createPairBlock(context, copies, 'student');
  await context.firestore.doc(`studentProfiles/${copies.student.id}`).update({ fullName });
  await refreshStudentFields(context, copies.student.id);
  return copies;
}

function openThread(companyId: string, studentId: string) {
  return context.firestore.runTransaction(async (transaction) => {
    const pair = await readPair(context, companyId, studentId, transaction);
    return ensureThread(context, transaction, pair, { kind: 'offer', senderId: 'recruiter', text: 'Hello' });
  });
}

describe('ensureThread', () => {
  it('creates an open thread with both names', async () => {
    const [company, student] = await Promise.all([createCompany(context), createStudent(context)]);

    const { threadId } = await openThread(company.id, student.id);

    expect(await readThread(context, threadId)).toMatchObject({
      isOpen: true,
      companyName: company.name,
      studentName: student.fullName,
    });
  });

  it('leaves an existing thread as it is', async () => {
    const { thread, company, student } = await createChat(context, { studentUnreadCount: 2 });

    await openThread(company.id, student.id);

    expect(await readThread(context, thread.id)).toEqual(thread);
  });
});

describe('copied names', () => {
  it('do not reach a company that the student blocks', async () => {
    const { student, readCopies } = await renameWhileBlocking('Hana Mori');

    expect(await readCopies('studentName')).toEqual([student.fullName, student.fullName, student.fullName]);
  });

  it('are updated when the student unblocks the company', async () => {
    const { student, company, readCopies } = await renameWhileBlocking('Hana Mori');

    await unblockCounterpart(context, buildCaller(student.id), { counterpartId: company.id });

    expect(await readCopies('studentName')).toEqual(['Hana Mori', 'Hana Mori', 'Hana Mori']);
  });

  it("follow the student's new name", async () => {
    const { student, readCopies } = await createCopies();
    await context.firestore.doc(`studentProfiles/${student.id}`).update({ fullName: '髙﨑　𠮷乃' });

    await refreshStudentFields(context, student.id);

    expect(await readCopies('studentName')).toEqual(['髙﨑　𠮷乃', '髙﨑　𠮷乃', '髙﨑　𠮷乃']);
  });

  it('are empty when a late trigger finds the profile deleted', async () => {
    const { student, readCopies } = await createCopies();
    await context.firestore.doc(`studentProfiles/${student.id}`).delete();

    await refreshStudentFields(context, student.id);

    expect(await readCopies('studentName')).toEqual(['', '', '']);
  });

  it("follow the company's new name", async () => {
    const { company, readCopies } = await createCopies();
    await context.firestore.doc(`companies/${company.id}`).update({ name: 'Aoba' });

    await refreshCompanyFields(context, company.id);

    expect(await readCopies('companyName')).toEqual(['Aoba', 'Aoba', 'Aoba']);
  });

  it("follow the company's new name on its applications", async () => {
    const fixture = await createApplicationFixture(context);
    await context.firestore.doc(`companies/${fixture.company.id}`).update({ name: 'Aoba' });

    await refreshCompanyFields(context, fixture.company.id);

    expect(await findApplication(context, fixture)).toMatchObject({ companyName: 'Aoba' });
  });
});

describe("a recruiter's copies", () => {
  it('start with the offer that opens a thread, and gain each colleague who writes', async () => {
    const [company, student] = await Promise.all([createCompany(context), createStudent(context)]);
    await createRecruiter(context, { id: 'recruiter', companyId: company.id });
    const colleague = await createRecruiter(context, { companyId: company.id, displayName: 'Mio Tani' });
    const { threadId } = await openThread(company.id, student.id);
    const message = await createMessage(context, await readThread(context, threadId), {
      id: colleague.id,
      role: 'recruiter',
    });

    await handleMessageCreated(context, threadId, message.id);

    expect((await readThread(context, threadId)).recruiterProfiles).toMatchObject({
      recruiter: { displayName: 'Ken Mori' },
      [colleague.id]: { displayName: 'Mio Tani' },
    });
  });

  it.each([
    { change: 'a rename', displayName: 'Ken Aoki' },
    { change: 'a deletion', displayName: undefined },
  ])('follow $change', async ({ displayName }) => {
    const { recruiter, thread, readCopies, ...parties } = await createCopies();
    const offer = await createInterest(context, parties, { direction: 'offer', senderId: recruiter.id });
    await handleMessageCreated(context, thread.id, (await createMessage(context, thread, recruiter)).id);
    const reference = context.firestore.doc(`recruiters/${recruiter.id}`);
    await (displayName ? reference.update({ displayName }) : reference.delete());

    await refreshRecruiterCopies(context, recruiter.id);

    const storedOffer = await context.firestore.doc(`interests/${offer.id}`).get();
    expect(storedOffer.get('senderProfile')?.displayName).toBe(displayName);
    expect(await readCopies(`recruiterProfiles.${recruiter.id}.displayName`)).toEqual([
      displayName,
      undefined,
      undefined,
    ]);
    expect(await readCopies('recruiterName')).toEqual([undefined, undefined, displayName ?? '']);
  });
});
