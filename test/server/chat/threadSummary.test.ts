import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { handleMessageCreated } from '../../../functions/src/chat/handleMessageCreated';
import { refreshThreadSummary } from '../../../functions/src/chat/refreshThreadSummary';
import { createChat, createMeeting, createMessage, createReadState, readThread } from '../../support/chat';
import { createTestContext } from '../../support/createTestContext';
import { createRecruiter } from '../../support/creators';

const context = createTestContext();

function listPushes(userId: string) {
  return context.sentPushes.filter((push) => push.userId === userId);
}

describe('refreshThreadSummary', () => {
  it('copies the latest message to the thread', async () => {
    const { thread, student, recruiter } = await createChat(context);
    await createMessage(context, thread, recruiter, { body: 'Second', sentAt: 2_000 });
    await createMessage(context, thread, student, { body: 'First', sentAt: 1_000 });

    await refreshThreadSummary(context, thread.id);

    expect(await readThread(context, thread.id)).toMatchObject({
      lastMessageAt: 2_000,
      lastMessage: { senderId: recruiter.id, kind: 'text', preview: 'Second' },
    });
  });

  it("counts only the other side's messages after readAt", async () => {
    const { thread, student, recruiter } = await createChat(context);
    await Promise.all(
      [1_000, 1_001, 1_002].map((sentAt) => createMessage(context, thread, recruiter, { sentAt })),
    );
    await createMessage(context, thread, student, { sentAt: 2_000 });
    await createReadState(context, thread, student.id, 1_000);

    await refreshThreadSummary(context, thread.id);

    expect(await readThread(context, thread.id)).toMatchObject({
      studentUnreadCount: 2,
      companyUnreadCount: 1,
    });
  });

  it("clears the company's count when any of its recruiters has read", async () => {
    const { thread, company, student, recruiter } = await createChat(context, { companyUnreadCount: 1 });
    const colleague = await createRecruiter(context, { companyId: company.id });
    const { sentAt } = await createMessage(context, thread, student);
    await createReadState(context, thread, recruiter.id, sentAt - 1);
    await createReadState(context, thread, colleague.id, sentAt);

    await refreshThreadSummary(context, thread.id);

    expect((await readThread(context, thread.id)).companyUnreadCount).toBe(0);
  });

  it('does not create a missing thread', async () => {
    await refreshThreadSummary(context, 'company_student');

    expect((await context.firestore.doc('threads/company_student').get()).exists).toBe(false);
  });
});

describe('repeated and reordered triggers', () => {
  const MESSAGE_COUNT = 4;
  // Each message's trigger, and the read state's (index MESSAGE_COUNT), twice.
  const deliveries = [...range(MESSAGE_COUNT + 1), ...range(MESSAGE_COUNT + 1)];
  const orders = fc.sample(fc.shuffledSubarray(deliveries, { minLength: deliveries.length }), {
    seed: 6,
    numRuns: 4,
  });

  it.each(orders.map((order) => [order]))('give the same summary in the order %j', async (order) => {
    const { thread, student, recruiter } = await createChat(context);
    const messages = await Promise.all(
      range(MESSAGE_COUNT).map((index) =>
        createMessage(context, thread, recruiter, { body: `${index}`, sentAt: index }),
      ),
    );
    await createReadState(context, thread, student.id, 1);

    for (const index of order) {
      const message = messages[index];
      await (message
        ? handleMessageCreated(context, thread.id, message.id)
        : refreshThreadSummary(context, thread.id));
    }

    expect(await readThread(context, thread.id)).toMatchObject({
      studentUnreadCount: 2,
      lastMessage: { preview: '3' },
    });
  });

  it('end with the right count when they race with the writes', async () => {
    const { thread, student, recruiter } = await createChat(context);

    await Promise.all([
      ...range(1, 11).map(async (sentAt) => {
        const { id } = await createMessage(context, thread, recruiter, { sentAt });
        await handleMessageCreated(context, thread.id, id);
      }),
      createReadState(context, thread, student.id, 7).then(() => refreshThreadSummary(context, thread.id)),
    ]);

    expect(await readThread(context, thread.id)).toMatchObject({ studentUnreadCount: 3, lastMessageAt: 10 });
  });
});

describe('handleMessageCreated', () => {
  it('notifies the student once, with a badge that counts the message', async () => {
    const { thread, student, recruiter, company } = await createChat(context);
    const { id } = await createMessage(context, thread, recruiter, { body: 'Welcome' });

    await handleMessageCreated(context, thread.id, id);
    await handleMessageCreated(context, thread.id, id);

    expect(listPushes(student.id)).toMatchObject([
      { title: company.name, body: 'Welcome', url: `engawa://threads/${thread.id}`, badgeCount: 1 },
    ]);
  });

  it('notifies the company and not the student who wrote', async () => {
    const { thread, student, recruiter } = await createChat(context);
    const { id } = await createMessage(context, thread, student);

    await handleMessageCreated(context, thread.id, id);

    expect([...listPushes(recruiter.id), ...listPushes(student.id)]).toMatchObject([
      { userId: recruiter.id, title: student.fullName },
    ]);
  });

  it('sends a meeting notification for a meetingEvent', async () => {
    const chat = await createChat(context);
    await context.firestore.doc(`userSettings/${chat.student.id}`).set({ language: 'en' });
    await createMeeting(context, chat, { proposedTimes: [Date.now()] });
    const [message] = await context.firestore
      .collection(`threads/${chat.thread.id}/messages`)
      .listDocuments();

    await handleMessageCreated(context, chat.thread.id, message!.id);

    expect(listPushes(chat.student.id)).toMatchObject([{ body: expect.stringContaining('times to meet') }]);
  });

  it('sends nothing once the thread is closed', async () => {
    const { thread, student, recruiter } = await createChat(context, {
      isOpen: false,
      closureReason: 'blocked',
    });
    const { id } = await createMessage(context, thread, recruiter);

    await handleMessageCreated(context, thread.id, id);

    expect(listPushes(student.id)).toEqual([]);
  });
});
