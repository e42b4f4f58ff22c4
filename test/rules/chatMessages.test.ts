import { MAX_MESSAGE_LENGTH } from '@engawa/core';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { describe, it } from 'vitest';
import { generateId } from '../support/builders';
import { createMessage } from '../support/chat';
import { createRulesHarness } from '../support/createRulesHarness';
import { createRecruiter, createThread } from '../support/creators';

const harness = await createRulesHarness();
const { clients, context, company, otherCompany, student, otherStudent, recruiter, otherRecruiter } = harness;
const thread = await createThread(context, { company, student });
const closedThread = await createThread(context, { company: otherCompany, student }, { isOpen: false });
const RECRUITER_FIELDS = { senderId: recruiter.id, senderRole: 'recruiter' };

function sendMessage(
  client: Firestore,
  overrides: object = {},
  threadId = thread.id,
  messageId = generateId('message'),
) {
  return setDoc(doc(client, `threads/${threadId}/messages/${messageId}`), {
    senderId: student.id,
    senderRole: 'student',
    body: 'Hello',
    imageKey: null,
    sentAt: serverTimestamp(),
    ...overrides,
  });
}

describe.each(['messages', 'readStates'])('reading %s', (collectionName) => {
  it.each(['student', 'recruiter', 'admin'] as const)('allows %s', async (clientName) => {
    await assertSucceeds(getDocs(collection(clients[clientName], `threads/${thread.id}/${collectionName}`)));
  });

  it.each(['guest', 'otherStudent', 'otherRecruiter'] as const)('denies %s', async (clientName) => {
    await assertFails(getDocs(collection(clients[clientName], `threads/${thread.id}/${collectionName}`)));
  });

  it('allows a party to a closed thread', async () => {
    await assertSucceeds(
      getDocs(collection(clients.student, `threads/${closedThread.id}/${collectionName}`)),
    );
  });

  it('denies a removed recruiter whose token is still valid', async () => {
    const { id } = await createRecruiter(context, { companyId: company.id }, { companyId: null });
    const client = harness.createClient(id, { role: 'recruiter' });
    await assertFails(getDocs(collection(client, `threads/${thread.id}/${collectionName}`)));
  });
});

describe('sending a message', () => {
  it('allows the student', async () => {
    await assertSucceeds(sendMessage(clients.student));
  });

  it('allows a recruiter of the company', async () => {
    await assertSucceeds(sendMessage(clients.recruiter, RECRUITER_FIELDS));
  });

  it.each([
    ['guest', {}],
    ['otherStudent', { senderId: otherStudent.id }],
    ['otherRecruiter', { senderId: otherRecruiter.id, senderRole: 'recruiter' }],
  ] as const)('denies %s', async (clientName, overrides) => {
    await assertFails(sendMessage(clients[clientName], overrides));
  });

  it("denies a recruiter who gives a colleague's senderId", async () => {
    await assertFails(sendMessage(clients.admin, RECRUITER_FIELDS));
  });

  it('denies a pair without a thread', async () => {
    await assertFails(
      sendMessage(clients.otherStudent, { senderId: otherStudent.id }, `${company.id}_${otherStudent.id}`),
    );
  });

  it('denies a closed thread', async () => {
    await assertFails(sendMessage(clients.student, {}, closedThread.id));
  });

  it('denies a messageId that idSchema refuses', async () => {
    await assertFails(sendMessage(clients.student, {}, thread.id, 'origin_message'));
  });

  it.each([
    ['an image without a body', { body: '', imageKey: `threads/${thread.id}/photo.jpg` }],
    ['a body of emoji at the limit', { body: '👨‍👩‍👧‍👦'.repeat(MAX_MESSAGE_LENGTH) }],
  ])('allows %s', async (_description, overrides) => {
    await assertSucceeds(sendMessage(clients.student, overrides));
  });

  it.each([
    ['the other senderRole', { senderRole: 'recruiter' }],
    ['neither body nor imageKey', { body: '' }],
    ['a body that is not a string', { body: 1 }],
    ['an oversized body', { body: 'a'.repeat(16 * MAX_MESSAGE_LENGTH + 1) }],
    ["another thread's imageKey", { imageKey: `threads/${closedThread.id}/photo.jpg` }],
    ["the device's time as sentAt", { sentAt: new Date(Date.now() - 600_000) }],
    ['isDeleted', { isDeleted: true }],
    ['a meetingEvent', { meetingEvent: { meetingId: 'meeting', status: 'confirmed' } }],
  ])('denies %s', async (_description, overrides) => {
    await assertFails(sendMessage(clients.student, overrides));
  });
});

describe.each(['student', 'recruiter'] as const)('a sent message, as %s', (clientName) => {
  async function createStudentMessage() {
    const { id } = await createMessage(context, thread, { id: student.id, role: 'student' });
    return doc(clients[clientName], `threads/${thread.id}/messages/${id}`);
  }

  it('cannot be updated', async () => {
    await assertFails(updateDoc(await createStudentMessage(), { body: 'Changed' }));
  });

  it('cannot be deleted', async () => {
    await assertFails(deleteDoc(await createStudentMessage()));
  });
});
