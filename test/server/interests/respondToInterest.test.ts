import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { setApplicationStatus } from '../../../functions/src/applications/setApplicationStatus';
import { respondToInterest } from '../../../functions/src/interests/respondToInterest';
import { createApplication } from '../../support/applications';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createInterest, createPosting, createThread } from '../../support/creators';
import {
  createOffer,
  createPairBlock,
  createParties,
  listFailureReasons,
  readInterest,
} from '../../support/interests';

async function setUp() {
  const context = createTestContext();
  const parties = await createParties(context);
  const sendResponse = (
    callerId: string,
    interestId: string,
    response: 'accepted' | 'declined' = 'accepted',
  ) => respondToInterest(context, buildCaller(callerId), { interestId, response });
  const listThreads = async () =>
    (await context.firestore.collection('threads').get()).docs.map((doc) => doc.data());
  return { context, parties, ...parties, sendResponse, listThreads };
}

describe('respondToInterest', () => {
  it('creates the thread when a recruiter accepts a Want to talk', async () => {
    const { context, parties, student, recruiter, sendResponse, listThreads } = await setUp();
    const { id, message } = await createInterest(context, parties);

    await sendResponse(recruiter.id, id);

    expect(await listThreads()).toMatchObject([
      { isOpen: true, origin: { kind: 'want_to_talk', senderId: student.id, text: message } },
    ]);
  });

  it('creates the thread when a student accepts an offer', async () => {
    const { context, parties, student, recruiter, sendResponse, listThreads } = await setUp();
    const offer = await createOffer(context, parties);

    await sendResponse(student.id, offer.id);

    expect(await listThreads()).toMatchObject([{ origin: { kind: 'offer', senderId: recruiter.id } }]);
  });

  it.each(['accepted', 'declined'] as const)('stores the status %s and respondedAt', async (response) => {
    const { context, parties, student, sendResponse } = await setUp();
    const offer = await createOffer(context, parties);
    context.setNow(offer.createdAt + 1_000);

    await sendResponse(student.id, offer.id, response);

    expect(await readInterest(context, parties, 'offer')).toMatchObject({
      status: response,
      respondedAt: offer.createdAt + 1_000,
    });
  });

  it('notifies each side of a match once, when it is accepted twice at the same time', async () => {
    const { context, parties, student, recruiter, sendResponse } = await setUp();
    const offer = await createOffer(context, parties);

    await Promise.all([sendResponse(student.id, offer.id), sendResponse(student.id, offer.id)]);

    expect(context.sentPushes.map(({ userId }) => userId).sort()).toEqual([recruiter.id, student.id]);
  });

  it('creates no thread and sends no push on declining', async () => {
    const { context, parties, student, sendResponse, listThreads } = await setUp();
    const offer = await createOffer(context, parties);

    await sendResponse(student.id, offer.id, 'declined');

    expect([await listThreads(), context.sentPushes]).toEqual([[], []]);
  });

  it('lets one of two opposite, simultaneous responses win', async () => {
    const { context, parties, recruiter, sendResponse } = await setUp();
    const { id } = await createInterest(context, parties);

    const results = await Promise.allSettled([
      sendResponse(recruiter.id, id, 'accepted'),
      sendResponse(recruiter.id, id, 'declined'),
    ]);

    expect(listFailureReasons(results)).toEqual(['interest_not_pending']);
  });

  it('refuses an interest that is past expiresAt', async () => {
    const { context, parties, student, sendResponse } = await setUp();
    const offer = await createOffer(context, parties);
    context.setNow(addDays(offer.createdAt, 30));

    await expect(sendResponse(student.id, offer.id)).rejects.toMatchObject({
      reason: 'interest_not_pending',
    });
  });

  it('refuses to match a blocked pair', async () => {
    const { context, parties, recruiter, sendResponse } = await setUp();
    const { id } = await createInterest(context, parties);
    await createPairBlock(context, parties, 'student');

    await expect(sendResponse(recruiter.id, id)).rejects.toMatchObject({ reason: 'blocked' });
  });

  it.each([
    { direction: 'want_to_talk', side: 'own', role: 'student' },
    { direction: 'want_to_talk', side: 'other', role: 'recruiter' },
    { direction: 'offer', side: 'own', role: 'recruiter' },
    { direction: 'offer', side: 'other', role: 'recruiter' },
    { direction: 'offer', side: 'other', role: 'student' },
  ] as const)('refuses a response to $direction from the $side $role', async ({ direction, side, role }) => {
    const { context, parties, sendResponse } = await setUp();
    const { id } = await createInterest(context, parties, { direction });
    const caller = (side === 'own' ? parties : await createParties(context))[role];

    await expect(sendResponse(caller.id, id)).rejects.toMatchObject({ reason: 'not_found' });
  });
});

describe("a pair's thread", () => {
  it('is created once when both interests are accepted and an interview starts at the same time', async () => {
    const { context, parties, student, recruiter, sendResponse, listThreads } = await setUp();
    const [offer, wantToTalk] = await Promise.all([
      createOffer(context, parties),
      createInterest(context, parties),
    ]);
    const posting = await createPosting(context, { companyId: parties.company.id });
    const { id: applicationId } = await createApplication(context, { posting, student });

    await Promise.all([
      sendResponse(student.id, offer.id),
      sendResponse(recruiter.id, wantToTalk.id),
      setApplicationStatus(context, buildCaller(recruiter.id), {
        applicationId,
        expectedStatus: 'submitted',
        status: 'interview',
      }),
    ]);

    expect(await listThreads()).toHaveLength(1);
  });

  it('keeps its origin and unread count when an interest is accepted later', async () => {
    const { context, parties, student, recruiter, sendResponse, listThreads } = await setUp();
    const offer = await createOffer(context, parties);
    const origin = { kind: 'interview', senderId: recruiter.id, text: 'Software engineer' } as const;
    await createThread(context, parties, { origin, studentUnreadCount: 2 });

    await sendResponse(student.id, offer.id);

    expect(await listThreads()).toMatchObject([{ origin, studentUnreadCount: 2 }]);
  });
});
