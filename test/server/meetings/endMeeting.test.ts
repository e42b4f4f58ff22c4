import { describe, expect, it } from 'vitest';
import { cancelMeeting } from '../../../functions/src/meetings/cancelMeeting';
import { cancelPairMeetings } from '../../../functions/src/meetings/cancelPairMeetings';
import { declineMeeting } from '../../../functions/src/meetings/declineMeeting';
import { createChat, createMeeting } from '../../support/chat';
import { buildCaller } from '../../support/createTestContext';
import { context, listEventMessages, parseTime, readMeeting } from './meetingFixtures';

const PROPOSED = { proposedTimes: [parseTime('10:00')] };
const CONFIRMED = { ...PROPOSED, startsAt: parseTime('10:00') };
const ENDED = { proposedTimes: [1_000], startsAt: 1_000 };

describe('declineMeeting', () => {
  it('closes the proposal', async () => {
    const chat = await createChat(context);
    const { id } = await createMeeting(context, chat, PROPOSED);

    await declineMeeting(context, buildCaller(chat.student.id), { meetingId: id });

    expect((await readMeeting(id)).status).toBe('declined');
  });

  it('posts one message when it is sent twice at once', async () => {
    const chat = await createChat(context);
    const { id } = await createMeeting(context, chat, PROPOSED);

    await Promise.all(
      [id, id].map((meetingId) => declineMeeting(context, buildCaller(chat.student.id), { meetingId })),
    );

    expect(await listEventMessages(chat.thread.id, 'declined')).toHaveLength(1);
  });

  it('rejects a confirmed meeting', async () => {
    const chat = await createChat(context);
    const { id } = await createMeeting(context, chat, CONFIRMED);

    await expect(
      declineMeeting(context, buildCaller(chat.student.id), { meetingId: id }),
    ).rejects.toMatchObject({ reason: 'meeting_changed' });
  });
});

describe('cancelMeeting', () => {
  it.each(['student', 'recruiter'] as const)('lets the %s cancel', async (role) => {
    const chat = await createChat(context);
    const { id } = await createMeeting(context, chat, CONFIRMED);

    await cancelMeeting(context, buildCaller(chat[role].id), { meetingId: id });

    expect(await readMeeting(id)).toMatchObject({ status: 'cancelled', cancelledBy: role });
  });

  it('posts one message when both sides cancel at once', async () => {
    const chat = await createChat(context);
    const { id } = await createMeeting(context, chat, CONFIRMED);

    await Promise.all(
      [chat.student, chat.recruiter].map((user) =>
        cancelMeeting(context, buildCaller(user.id), { meetingId: id }),
      ),
    );

    expect(await listEventMessages(chat.thread.id, 'cancelled')).toHaveLength(1);
  });

  it('rejects a meeting that has ended', async () => {
    const chat = await createChat(context);
    const { id } = await createMeeting(context, chat, ENDED);

    await expect(
      cancelMeeting(context, buildCaller(chat.student.id), { meetingId: id }),
    ).rejects.toMatchObject({ reason: 'meeting_changed' });
  });

  it("rejects another company's recruiter", async () => {
    const [chat, otherChat] = await Promise.all([createChat(context), createChat(context)]);
    const { id } = await createMeeting(context, chat, CONFIRMED);

    await expect(
      cancelMeeting(context, buildCaller(otherChat.recruiter.id), { meetingId: id }),
    ).rejects.toMatchObject({ reason: 'forbidden' });
  });
});

describe('cancelPairMeetings', () => {
  it.each([
    ['proposed', PROPOSED],
    ['confirmed', CONFIRMED],
  ])('cancels a %s meeting with the closureReason', async (_status, fields) => {
    const chat = await createChat(context);
    const { id } = await createMeeting(context, chat, fields);

    await cancelPairMeetings(context, chat.thread, 'blocked');

    expect(await readMeeting(id)).toMatchObject({ status: 'cancelled', closureReason: 'blocked' });
  });

  it('keeps a meeting that has ended', async () => {
    const chat = await createChat(context);
    const { id } = await createMeeting(context, chat, ENDED);

    await cancelPairMeetings(context, chat.thread, 'blocked');

    expect((await readMeeting(id)).status).toBe('confirmed');
  });
});
