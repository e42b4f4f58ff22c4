import { describe, expect, it } from 'vitest';
import { confirmMeeting } from '../../../functions/src/meetings/confirmMeeting';
import { createChat, createMeeting } from '../../support/chat';
import { buildCaller } from '../../support/createTestContext';
import { createStudent, createThread } from '../../support/creators';
import { context, listEventMessages, parseTime, readMeeting } from './meetingFixtures';

const startsAt = parseTime('10:00');

async function createProposal(overrides = {}) {
  const chat = await createChat(context);
  const meeting = await createMeeting(context, chat, {
    proposedTimes: [startsAt, parseTime('16:00')],
    ...overrides,
  });
  return { ...chat, meeting };
}

/** The same recruiter's proposal to another student. */
async function createSecondProposal(
  { company, recruiter }: Awaited<ReturnType<typeof createChat>>,
  times: string[],
) {
  const student = await createStudent(context);
  const thread = await createThread(context, { company, student });
  return createMeeting(context, { thread, recruiter }, { proposedTimes: times.map(parseTime) });
}

function confirmTime(
  meeting: { id: string; studentId: string },
  time = startsAt,
  userId = meeting.studentId,
) {
  return confirmMeeting(context, buildCaller(userId), { meetingId: meeting.id, startsAt: time });
}

describe('confirmMeeting', () => {
  it('sets the start and end of the picked time', async () => {
    const { meeting } = await createProposal();

    await confirmTime(meeting);

    expect(await readMeeting(meeting.id)).toMatchObject({
      status: 'confirmed',
      startsAt,
      endsAt: parseTime('10:30'),
    });
  });

  it('posts one message from the student when it is sent twice at once', async () => {
    const { meeting, thread, student } = await createProposal();

    await Promise.all([confirmTime(meeting), confirmTime(meeting)]);

    expect(await listEventMessages(thread.id, 'confirmed')).toMatchObject([
      { senderId: student.id, meetingEvent: { startsAt } },
    ]);
  });

  it("withdraws the overlapping times from the recruiter's other proposals", async () => {
    const proposal = await createProposal();
    const otherMeeting = await createSecondProposal(proposal, ['09:30', '09:45', '10:00', '10:30']);

    await confirmTime(proposal.meeting);

    expect((await readMeeting(otherMeeting.id)).proposedTimes).toEqual(['09:30', '10:30'].map(parseTime));
  });

  it("leaves another recruiter's proposal as it is", async () => {
    const [proposal, otherProposal] = await Promise.all([createProposal(), createProposal()]);

    await confirmTime(proposal.meeting);

    expect(await readMeeting(otherProposal.meeting.id)).toEqual(otherProposal.meeting);
  });

  it('gives a time to one of two students who pick it at once', async () => {
    const proposal = await createProposal();
    const otherMeeting = await createSecondProposal(proposal, ['10:00']);

    const results = await Promise.allSettled([confirmTime(proposal.meeting), confirmTime(otherMeeting)]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { reason: 'time_unavailable' } },
    ]);
  });

  it('rejects a time that was not proposed', async () => {
    const { meeting } = await createProposal();

    await expect(confirmTime(meeting, parseTime('11:00'))).rejects.toMatchObject({
      reason: 'time_unavailable',
    });
  });

  it('rejects a proposed time that has passed', async () => {
    const pastTime = context.getNow().getTime() - 1;
    const { meeting } = await createProposal({ proposedTimes: [pastTime] });

    await expect(confirmTime(meeting, pastTime)).rejects.toMatchObject({ reason: 'time_unavailable' });
  });

  it.each([{ status: 'cancelled' }, { status: 'declined' }, { startsAt: parseTime('16:00') }])(
    'rejects a meeting with %j',
    async (overrides) => {
      const { meeting } = await createProposal(overrides);

      await expect(confirmTime(meeting)).rejects.toMatchObject({ reason: 'meeting_changed' });
    },
  );

  it('rejects the recruiter', async () => {
    const { meeting, recruiter } = await createProposal();

    await expect(confirmTime(meeting, startsAt, recruiter.id)).rejects.toMatchObject({ reason: 'forbidden' });
  });

  it('rejects another student', async () => {
    const [{ meeting }, otherStudent] = await Promise.all([createProposal(), createStudent(context)]);

    await expect(confirmTime(meeting, startsAt, otherStudent.id)).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });
});
