import { describe, expect, it } from 'vitest';
import { proposeMeeting } from '../../../functions/src/meetings/proposeMeeting';
import { createChat, createMeeting } from '../../support/chat';
import { buildCaller } from '../../support/createTestContext';
import { buildProposal, context, listEventMessages, parseTime, readMeeting } from './meetingFixtures';

describe('proposeMeeting', () => {
  it('stores the times in order, each once', async () => {
    const { student, recruiter } = await createChat(context);
    const proposal = buildProposal(student.id, { proposedTimes: ['16:00', '10:00', '16:00'].map(parseTime) });

    await proposeMeeting(context, buildCaller(recruiter.id), proposal);

    expect(await readMeeting(proposal.meetingId)).toMatchObject({
      status: 'proposed',
      recruiterId: recruiter.id,
      proposedTimes: ['10:00', '16:00'].map(parseTime),
      endsAt: parseTime('16:30'),
    });
  });

  it('posts one message from the recruiter when it is sent twice at once', async () => {
    const { thread, student, recruiter } = await createChat(context);
    const proposal = buildProposal(student.id);

    await Promise.all(
      [proposal, proposal].map((request) => proposeMeeting(context, buildCaller(recruiter.id), request)),
    );

    expect(await listEventMessages(thread.id, 'proposed')).toMatchObject([{ senderId: recruiter.id }]);
  });

  it('stores a correction that repeats the meetingId, without a second message', async () => {
    const { thread, student, recruiter } = await createChat(context);
    const proposal = buildProposal(student.id);
    const correction = { location: 'https://meet.example/corrected', proposedTimes: [parseTime('17:00')] };
    await proposeMeeting(context, buildCaller(recruiter.id), proposal);

    await proposeMeeting(context, buildCaller(recruiter.id), { ...proposal, ...correction });

    expect(await readMeeting(proposal.meetingId)).toMatchObject(correction);
    expect(await listEventMessages(thread.id, 'proposed')).toHaveLength(1);
  });

  it('rejects a correction to a confirmed meeting', async () => {
    const chat = await createChat(context);
    const { id } = await createMeeting(context, chat, { proposedTimes: [], startsAt: parseTime('18:00') });
    const correction = { ...buildProposal(chat.student.id), meetingId: id };

    await expect(proposeMeeting(context, buildCaller(chat.recruiter.id), correction)).rejects.toMatchObject({
      reason: 'meeting_changed',
    });
  });

  it('rejects a time that has passed', async () => {
    const { student, recruiter } = await createChat(context);
    const proposal = buildProposal(student.id, { proposedTimes: [context.getNow().getTime()] });

    await expect(proposeMeeting(context, buildCaller(recruiter.id), proposal)).rejects.toMatchObject({
      reason: 'time_unavailable',
    });
  });

  it("rejects a time that overlaps the recruiter's confirmed meeting", async () => {
    const chat = await createChat(context);
    await createMeeting(context, chat, { proposedTimes: [], startsAt: parseTime('10:15') });

    await expect(
      proposeMeeting(context, buildCaller(chat.recruiter.id), buildProposal(chat.student.id)),
    ).rejects.toMatchObject({ reason: 'time_unavailable' });
  });

  it('rejects a closed thread', async () => {
    const { student, recruiter } = await createChat(context, { isOpen: false, closureReason: 'blocked' });

    await expect(
      proposeMeeting(context, buildCaller(recruiter.id), buildProposal(student.id)),
    ).rejects.toMatchObject({ reason: 'thread_closed' });
  });

  it('rejects a student who has no thread with the company', async () => {
    const [chat, otherChat] = await Promise.all([createChat(context), createChat(context)]);

    await expect(
      proposeMeeting(context, buildCaller(chat.recruiter.id), buildProposal(otherChat.student.id)),
    ).rejects.toMatchObject({ reason: 'not_found' });
  });

  it("rejects the meetingId of another recruiter's meeting", async () => {
    const [chat, otherChat] = await Promise.all([createChat(context), createChat(context)]);
    const { id } = await createMeeting(context, otherChat, { proposedTimes: [parseTime('10:00')] });
    const proposal = buildProposal(chat.student.id, { meetingId: id });

    await expect(proposeMeeting(context, buildCaller(chat.recruiter.id), proposal)).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });

  it('rejects a student as the caller', async () => {
    const { student } = await createChat(context);

    await expect(
      proposeMeeting(context, buildCaller(student.id), buildProposal(student.id)),
    ).rejects.toMatchObject({ reason: 'forbidden' });
  });
});
