import { describe, expect, it } from 'vitest';
import { blockCounterpart } from '../../../functions/src/account/blockCounterpart';
import { notifyMeetingClosure } from '../../../functions/src/account/notifyMeetingClosure';
import { unblockCounterpart } from '../../../functions/src/account/unblockCounterpart';
import { sendOffer } from '../../../functions/src/interests/sendOffer';
import { getStudentProfile } from '../../../functions/src/students/getStudentProfile';
import { createUpcomingMeeting, readFields, readMeeting } from '../../support/account';
import { createChat, readThread } from '../../support/chat';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createEvent, createReservation, readSeatCounts } from '../../support/events';
import { createOffer, createParties, readInterest } from '../../support/interests';

const context = createTestContext();

type Parties = Record<'company' | 'student' | 'recruiter', { id: string }>;
type Side = 'student' | 'recruiter';

function buildRequest(parties: Parties, side: Side) {
  return { counterpartId: side === 'student' ? parties.company.id : parties.student.id };
}

function blockAs(side: Side, parties: Parties) {
  return blockCounterpart(context, buildCaller(parties[side].id), buildRequest(parties, side));
}

function unblockAs(side: Side, parties: Parties) {
  return unblockCounterpart(context, buildCaller(parties[side].id), buildRequest(parties, side));
}

describe.each([
  { side: 'student', otherSide: 'recruiter' },
  { side: 'recruiter', otherSide: 'student' },
] as const)('a block by the $side', ({ side, otherSide }) => {
  it('closes the thread', async () => {
    const chat = await createChat(context);

    await blockAs(side, chat);

    expect(await readThread(context, chat.thread.id)).toMatchObject({
      isOpen: false,
      closureReason: 'blocked',
    });
  });

  it('ends a pending offer', async () => {
    const parties = await createParties(context);
    await createOffer(context, parties);

    await blockAs(side, parties);

    expect(await readInterest(context, parties, 'offer')).toMatchObject({
      status: 'expired',
      closureReason: 'blocked',
    });
  });

  it('refuses a new offer', async () => {
    const parties = await createParties(context);
    await blockAs(side, parties);

    await expect(
      sendOffer(context, buildCaller(parties.recruiter.id), {
        studentId: parties.student.id,
        message: 'Hello',
      }),
    ).rejects.toMatchObject({ reason: 'blocked' });
  });

  it('hides the profile from the company', async () => {
    const parties = await createParties(context);
    await blockAs(side, parties);

    await expect(
      getStudentProfile(context, buildCaller(parties.recruiter.id), { studentId: parties.student.id }),
    ).rejects.toMatchObject({ reason: 'student_unavailable' });
  });

  it('succeeds when it is repeated', async () => {
    const parties = await createParties(context);
    await blockAs(side, parties);

    expect(await blockAs(side, parties)).toEqual({});
  });

  it('reopens the thread when it is undone', async () => {
    const chat = await createChat(context);
    await blockAs(side, chat);

    await unblockAs(side, chat);

    expect(await readThread(context, chat.thread.id)).toMatchObject({ isOpen: true, closureReason: null });
  });

  it(`outlasts a block that the ${otherSide} makes and undoes`, async () => {
    const chat = await createChat(context);
    await blockAs(side, chat);
    await blockAs(otherSide, chat);

    await unblockAs(otherSide, chat);

    expect(await readThread(context, chat.thread.id)).toMatchObject({
      isOpen: false,
      closureReason: 'blocked',
    });
  });
});

it('keeps a meeting cancelled after the block is undone', async () => {
  const chat = await createChat(context);
  const meeting = await createUpcomingMeeting(context, chat);
  await blockAs('student', chat);

  await unblockAs('student', chat);

  expect(await readMeeting(context, meeting.id)).toMatchObject({
    status: 'cancelled',
    closureReason: 'blocked',
  });
});

it('notifies both sides of a confirmed meeting that a block cancelled', async () => {
  const chat = await createChat(context);
  const meeting = await createUpcomingMeeting(context, chat);
  await blockAs('student', chat);

  await notifyMeetingClosure(context, meeting, await readMeeting(context, meeting.id));

  expect(context.sentPushes.map(({ userId }) => userId).sort()).toEqual([chat.recruiter.id, chat.student.id]);
});

it("frees the student's seat at the company's event", async () => {
  const parties = await createParties(context);
  const event = await createEvent(context, { companyId: parties.company.id });
  await createReservation(context, event, parties.student);

  await blockAs('student', parties);

  expect(await readSeatCounts(context, event.id)).toEqual({ reservationCount: 0, documentCount: 0 });
});

it('keeps the thread closed after an unblock while the student is suspended', async () => {
  const chat = await createChat(context);
  await blockAs('recruiter', chat);
  await context.firestore.doc(`users/${chat.student.id}`).update({ isSuspended: true });

  await unblockAs('recruiter', chat);

  expect(await readThread(context, chat.thread.id)).toMatchObject({
    isOpen: false,
    closureReason: 'suspended',
  });
});

it('refuses a recruiter who names a hidden student, and stores no name', async () => {
  const parties = await createParties(context, { visible: false });

  await expect(blockAs('recruiter', parties)).rejects.toMatchObject({ reason: 'student_unavailable' });

  expect(
    await readFields(context, `blocks/${parties.company.id}_${parties.student.id}_recruiter`),
  ).toBeUndefined();
});

it('refuses a company that does not exist', async () => {
  const parties = await createParties(context);

  await expect(blockAs('student', { ...parties, company: { id: 'missing' } })).rejects.toMatchObject({
    reason: 'not_found',
  });
});

it.each([
  { side: 'student', owner: 'company', collection: 'companies', fields: { name: ' ', industry: 'unknown' } },
  { side: 'recruiter', owner: 'student', collection: 'studentProfiles', fields: { criteria: [1] } },
] as const)(
  'blocks a $owner whose own document is malformed',
  async ({ side, owner, collection, fields }) => {
    const chat = await createChat(context);
    await context.firestore.doc(`${collection}/${chat[owner].id}`).update(fields);

    await blockAs(side, chat);

    expect(await readThread(context, chat.thread.id)).toMatchObject({ isOpen: false });
  },
);
