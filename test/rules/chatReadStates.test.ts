import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, type Firestore, setDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { createReadState } from '../support/chat';
import { createRulesHarness } from '../support/createRulesHarness';
import { createThread } from '../support/creators';

const { clients, context, company, student, otherStudent, recruiter, admin, otherRecruiter } =
  await createRulesHarness();
const thread = await createThread(context, { company, student });

function saveReadState(client: Firestore, userId: string, overrides: object = {}, threadId = thread.id) {
  return setDoc(doc(client, `threads/${threadId}/readStates/${userId}`), {
    readAt: new Date(1_000),
    ...overrides,
  });
}

describe('readStates', () => {
  it.each([
    ['student', student.id],
    ['recruiter', recruiter.id],
  ] as const)('lets %s create their own', async (clientName, userId) => {
    await assertSucceeds(saveReadState(clients[clientName], userId));
  });

  it('lets its owner update it', async () => {
    await createReadState(context, thread, admin.id, 0);
    await assertSucceeds(saveReadState(clients.admin, admin.id));
  });

  it.each([
    ['guest', student.id],
    ['recruiter', student.id],
    ['admin', recruiter.id],
  ] as const)("denies %s another user's", async (clientName, userId) => {
    await assertFails(saveReadState(clients[clientName], userId));
  });

  it.each([
    ['otherStudent', otherStudent.id],
    ['otherRecruiter', otherRecruiter.id],
  ] as const)("denies %s their own in another pair's thread", async (clientName, userId) => {
    await assertFails(saveReadState(clients[clientName], userId));
  });

  it('denies one under a missing thread', async () => {
    await assertFails(
      saveReadState(clients.otherStudent, otherStudent.id, {}, `${company.id}_${otherStudent.id}`),
    );
  });

  it.each([
    ['a future readAt', { readAt: new Date(Date.now() + 3_600_000) }],
    ['a readAt that is not a timestamp', { readAt: 1 }],
    ['an extra field', { unreadCount: 0 }],
  ])('denies %s', async (_description, overrides) => {
    await assertFails(saveReadState(clients.student, student.id, overrides));
  });

  it('denies a delete', async () => {
    await assertFails(deleteDoc(doc(clients.student, `threads/${thread.id}/readStates/${student.id}`)));
  });
});
