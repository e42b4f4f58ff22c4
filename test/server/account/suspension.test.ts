import { describe, expect, it } from 'vitest';
import { applyCompanyStatus } from '../../../functions/src/account/applyCompanyStatus';
import { applyUserRestriction } from '../../../functions/src/account/applyUserRestriction';
import { removeRecruiter } from '../../../functions/src/staff/removeRecruiter';
import { updateStudentIndex } from '../../../functions/src/students/updateStudentIndex';
import { SAFETY_COMMANDS } from '../../../scripts/safetyCommands';
import { createUpcomingMeeting, readFields, readMeeting } from '../../support/account';
import { createChat, readThread } from '../../support/chat';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createPosting, createRecruiter } from '../../support/creators';
import { createEvent } from '../../support/events';
import { createOffer, createPairBlock, createParties, readInterest } from '../../support/interests';

const context = createTestContext();

/** Runs the command, and then the handler of its trigger. */
async function runUserCommand(name: 'suspend-user' | 'reinstate-user', userId: string) {
  await SAFETY_COMMANDS[name].run(context, ['--user', userId]);
  await applyUserRestriction(context, userId);
}

async function runCompanyCommand(
  name: 'suspend-company' | 'reinstate-company' | 'close-company',
  companyId: string,
) {
  await SAFETY_COMMANDS[name].run(context, ['--company', companyId]);
  await applyCompanyStatus(context, companyId);
}

function readUser(userId: string) {
  return readFields(context, `users/${userId}`);
}

describe('a suspended student', () => {
  it('has closed threads', async () => {
    const { student, thread } = await createChat(context);

    await runUserCommand('suspend-user', student.id);

    expect(await readThread(context, thread.id)).toMatchObject({ isOpen: false, closureReason: 'suspended' });
  });

  it('leaves the search before any trigger runs', async () => {
    const { student } = await createParties(context);
    await updateStudentIndex(context, student.id);

    await SAFETY_COMMANDS['suspend-user'].run(context, ['--user', student.id]);

    expect((await context.firestore.doc(`studentSearchIndex/${student.id}`).get()).exists).toBe(false);
  });

  it('loses pending offers', async () => {
    const parties = await createParties(context);
    await createOffer(context, parties);

    await runUserCommand('suspend-user', parties.student.id);

    expect(await readInterest(context, parties, 'offer')).toMatchObject({
      status: 'expired',
      closureReason: 'suspended',
    });
  });

  it('has open threads again when reinstated', async () => {
    const { student, thread } = await createChat(context);
    await runUserCommand('suspend-user', student.id);

    await runUserCommand('reinstate-user', student.id);

    expect(await readThread(context, thread.id)).toMatchObject({ isOpen: true, closureReason: null });
  });

  it('keeps a blocked thread closed when reinstated', async () => {
    const chat = await createChat(context);
    await runUserCommand('suspend-user', chat.student.id);
    await createPairBlock(context, chat, 'recruiter');

    await runUserCommand('reinstate-user', chat.student.id);

    expect(await readThread(context, chat.thread.id)).toMatchObject({
      isOpen: false,
      closureReason: 'blocked',
    });
  });
});

it("cancels a suspended recruiter's meeting, and leaves the thread to their colleagues", async () => {
  const chat = await createChat(context);
  const meeting = await createUpcomingMeeting(context, chat);

  await runUserCommand('suspend-user', chat.recruiter.id);

  expect(await readMeeting(context, meeting.id)).toMatchObject({ closureReason: 'recruiter_unavailable' });
  expect(await readThread(context, chat.thread.id)).toMatchObject({ isOpen: true });
});

it("cancels a removed recruiter's meeting", async () => {
  const chat = await createChat(context);
  const meeting = await createUpcomingMeeting(context, chat);
  const admin = await createRecruiter(context, { companyId: chat.company.id, isAdmin: true });

  await removeRecruiter(context, buildCaller(admin.id), { userId: chat.recruiter.id });
  await applyUserRestriction(context, chat.recruiter.id);

  expect(await readMeeting(context, meeting.id)).toMatchObject({ closureReason: 'recruiter_unavailable' });
});

it('suspends a company whose name is malformed', async () => {
  const { company } = await createParties(context);
  await context.firestore.doc(`companies/${company.id}`).update({ name: ' ' });

  await runCompanyCommand('suspend-company', company.id);

  expect(await readFields(context, `companies/${company.id}`)).toMatchObject({ status: 'suspended' });
});

describe('a suspended company', () => {
  it('has suspended recruiters and closed threads', async () => {
    const { company, recruiter, thread } = await createChat(context);

    await runCompanyCommand('suspend-company', company.id);

    expect(await readUser(recruiter.id)).toMatchObject({ isSuspended: true });
    expect(await readThread(context, thread.id)).toMatchObject({ isOpen: false, closureReason: 'suspended' });
  });

  it('has closed postings and cancelled events', async () => {
    const { company } = await createParties(context);
    const posting = await createPosting(context, { companyId: company.id });
    const event = await createEvent(context, { companyId: company.id });

    await runCompanyCommand('suspend-company', company.id);

    expect(await readFields(context, `postings/${posting.id}`)).toMatchObject({ status: 'closed' });
    expect(await readFields(context, `events/${event.id}`)).toMatchObject({ isCancelled: true });
  });

  it('gets its recruiters and threads back when reinstated', async () => {
    const { company, recruiter, thread } = await createChat(context);
    await runCompanyCommand('suspend-company', company.id);

    await runCompanyCommand('reinstate-company', company.id);

    expect(await readUser(recruiter.id)).toMatchObject({ isSuspended: false });
    expect(await readThread(context, thread.id)).toMatchObject({ isOpen: true });
  });

  it("does not lift a recruiter's own suspension when reinstated", async () => {
    const { company, recruiter } = await createParties(context);
    await runUserCommand('suspend-user', recruiter.id);
    await runCompanyCommand('suspend-company', company.id);

    await runCompanyCommand('reinstate-company', company.id);

    expect(await readUser(recruiter.id)).toMatchObject({ isSuspended: true });
  });

  it('keeps a recruiter suspended who is reinstated alone', async () => {
    const { company, recruiter } = await createParties(context);
    await runCompanyCommand('suspend-company', company.id);

    await runUserCommand('reinstate-user', recruiter.id);

    expect(await readUser(recruiter.id)).toMatchObject({ isSuspended: true });
  });
});

describe('a closed company', () => {
  it('loses its recruiters', async () => {
    const { company, recruiter } = await createParties(context);

    await runCompanyCommand('close-company', company.id);

    expect(await readUser(recruiter.id)).toMatchObject({ companyId: null, removalReason: 'company_closed' });
  });

  it('cannot be reinstated', async () => {
    const { company } = await createParties(context);
    await runCompanyCommand('close-company', company.id);

    await expect(runCompanyCommand('reinstate-company', company.id)).rejects.toThrow('is closed');
  });
});

it('names the user that does not exist', async () => {
  await expect(runUserCommand('suspend-user', 'missing')).rejects.toThrow('users/missing');
});

it('deletes an account by its phone number in national format', async () => {
  const { student } = await createParties(context);

  await SAFETY_COMMANDS['delete-user'].run(context, ['--phone', student.phone.replace('+81', '0')]);

  expect(await readFields(context, `deletionJobs/${student.id}`)).toBeDefined();
});
