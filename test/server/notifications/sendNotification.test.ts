import { describe, expect, it } from 'vitest';
import { sendNotification } from '../../../functions/src/notifications/sendNotification';
import { createTestContext } from '../../support/createTestContext';
import { createCompany, createInterest, createRecruiter, createThread } from '../../support/creators';
import { createOffer, createParties } from '../../support/interests';

const MESSAGE = { kind: 'message', threadId: 'thread', senderName: 'Hana', text: '' } as const;

async function setUp() {
  const context = createTestContext();
  const parties = await createParties(context);
  const storeSettings = (userId: string, settings: object) =>
    context.firestore.doc(`userSettings/${userId}`).set(settings);
  const listRecipientIds = () => context.sentPushes.map(({ userId }) => userId);
  return { context, parties, ...parties, storeSettings, listRecipientIds };
}

describe('sendNotification', () => {
  it('notifies each recruiter of a company in their own language', async () => {
    const { context, company, recruiter, storeSettings } = await setUp();
    const colleague = await createRecruiter(context, { companyId: company.id });
    await storeSettings(colleague.id, { language: 'en' });

    await sendNotification(context, { companyId: company.id }, MESSAGE);

    expect(Object.fromEntries(context.sentPushes.map(({ userId, body }) => [userId, body]))).toEqual({
      [recruiter.id]: '写真を送信しました。',
      [colleague.id]: 'Sent a photo.',
    });
  });

  it.each([{ isSuspended: true }, { deletedAt: 1 }, { companyId: null }])(
    'skips a recruiter with %j',
    async (user) => {
      const { context, company, recruiter, listRecipientIds } = await setUp();
      await createRecruiter(context, { companyId: company.id }, user);

      await sendNotification(context, { companyId: company.id }, MESSAGE);

      expect(listRecipientIds()).toEqual([recruiter.id]);
    },
  );

  it.each([
    { mutedKind: 'message', expectedCount: 0 },
    { mutedKind: 'offer', expectedCount: 1 },
  ])('sends $expectedCount message pushes when $mutedKind is muted', async ({ mutedKind, expectedCount }) => {
    const { context, student, storeSettings } = await setUp();
    await storeSettings(student.id, { mutedKinds: [mutedKind] });

    await sendNotification(context, { studentId: student.id }, MESSAGE);

    expect(context.sentPushes).toHaveLength(expectedCount);
  });

  it('sets badgeCount to the unread messages plus the pending offers', async () => {
    const { context, parties, student } = await setUp();
    const otherParties = { ...parties, company: await createCompany(context) };
    await Promise.all([
      createThread(context, parties, { studentUnreadCount: 3, companyUnreadCount: 20 }),
      createOffer(context, parties, { expiresAt: 1 }),
      createOffer(context, otherParties),
      createInterest(context, otherParties),
    ]);

    await sendNotification(context, { studentId: student.id }, MESSAGE);

    expect(context.sentPushes).toMatchObject([{ badgeCount: 4 }]);
  });

  it('keeps the text of the longest message well within a 4 KB payload', async () => {
    const { context, student } = await setUp();

    await sendNotification(context, { studentId: student.id }, { ...MESSAGE, text: '𠮷'.repeat(4_000) });

    expect(context.sentPushes).toMatchObject([{ body: `${'𠮷'.repeat(150)}…` }]);
  });

  it('resolves when the push sender fails', async () => {
    const { context, student } = await setUp();
    const pushSender = { send: () => Promise.reject(new Error('gateway is down')) };

    const sending = sendNotification({ ...context, pushSender }, { studentId: student.id }, MESSAGE);

    await expect(sending).resolves.toBeUndefined();
  });
});
