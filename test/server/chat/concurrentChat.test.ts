import { type Thread, UNREAD_COUNT_FIELDS } from '@engawa/core';
import { range, retry } from 'es-toolkit';
import { doc, type Firestore, setDoc, Timestamp } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { handleMessageCreated } from '../../../functions/src/chat/handleMessageCreated';
import { refreshThreadSummary } from '../../../functions/src/chat/refreshThreadSummary';
import { buildPageQuery, type LoadedMessage, parsePage } from '../../../mobile/src/data/chat/messagePage';
import { writeMessage } from '../../../mobile/src/data/chat/writeMessage';
import { listenToQuery } from '../../../mobile/src/data/listeners';
import { generateId } from '../../support/builders';
import { readThread, type Sender } from '../../support/chat';
import { createRulesHarness } from '../../support/createRulesHarness';
import { createCompany, createRecruiter, createStudent, createThread } from '../../support/creators';
import { recoverFromCorruptStream } from '../../support/recoverFromCorruptStream';

const RECRUITER_COUNT = 10;
const STUDENTS_PER_RECRUITER = 10;
const MESSAGES_PER_SIDE = 2;
const PAGE_SIZE = 2 * MESSAGES_PER_SIDE + 1;
const MAX_RETRY_COUNT = 10;
const TIMEOUT_MS = 300_000;

interface Participant extends Sender {
  client: Firestore;
  /** What this participant's listener on the thread last reported. */
  messages: LoadedMessage[];
}

interface Conversation {
  thread: Thread;
  student: Participant;
  recruiter: Participant;
}

const harness = await createRulesHarness();
// No trigger watches this project, so the test calls the handlers, which then really run in parallel.
const context = { ...harness.context, pushSender: { send: () => Promise.resolve() } };
const listenerStoppers: (() => void)[] = [];
const listeningClients = new Set<Firestore>();
let conversations: Conversation[];

recoverFromCorruptStream(() => [...listeningClients]);

/**
 * Under this load the emulator's two-second lock timeout fails some rule lookups, which it reports as a
 * denial. The write is then repeated under the same ID, as Try again does.
 */
function writeWithRetry(write: () => Promise<void>) {
  return retry(write, { retries: MAX_RETRY_COUNT });
}

function joinThread(thread: Thread, sender: Sender, client: Firestore) {
  const participant: Participant = { ...sender, client, messages: [] };
  listeningClients.add(client);
  listenerStoppers.push(
    listenToQuery(
      buildPageQuery(client, thread.id, PAGE_SIZE),
      ({ docs }) =>
        (participant.messages = parsePage(docs, PAGE_SIZE).messages.filter(({ isPending }) => !isPending)),
      (error) => expect.unreachable(String(error)),
    ),
  );
  return participant;
}

async function createCompanyConversations() {
  const company = await createCompany(context);
  const recruiter = await createRecruiter(context, { companyId: company.id });
  const recruiterClient = harness.createClient(recruiter.id, { role: 'recruiter' });
  return Promise.all(
    range(STUDENTS_PER_RECRUITER).map(async () => {
      const student = await createStudent(context);
      const thread = await createThread(context, { company, student });
      const studentClient = harness.createClient(student.id, { role: 'student' });
      return {
        thread,
        student: joinThread(thread, { id: student.id, role: 'student' }, studentClient),
        recruiter: joinThread(thread, { id: recruiter.id, role: 'recruiter' }, recruiterClient),
      };
    }),
  );
}

async function sendMessages(thread: Thread, { id: senderId, role: senderRole, client }: Participant) {
  const triggerRuns = [];
  for (const index of range(MESSAGES_PER_SIDE)) {
    const id = generateId('message');
    await writeWithRetry(() =>
      writeMessage(client, thread.id, { id, senderId, senderRole, body: `${index}`, imageKey: null }),
    );
    triggerRuns.push(handleMessageCreated(context, thread.id, id));
  }
  await Promise.all(triggerRuns);
}

/** Both sides write at once. The student then reads the recruiter's first message only. */
async function runConversation({ thread, student, recruiter }: Conversation) {
  async function readFirstMessage() {
    const message = await vi.waitUntil(
      () => student.messages.find(({ senderId }) => senderId === recruiter.id),
      { timeout: TIMEOUT_MS },
    );
    await writeWithRetry(() =>
      setDoc(doc(student.client, `threads/${thread.id}/readStates/${student.id}`), {
        readAt: Timestamp.fromMillis(message.sentAt),
      }),
    );
    await refreshThreadSummary(context, thread.id);
  }
  await Promise.all([sendMessages(thread, student), sendMessages(thread, recruiter), readFirstMessage()]);
}

beforeAll(async () => {
  conversations = (await Promise.all(range(RECRUITER_COUNT).map(createCompanyConversations))).flat();
  await Promise.all(conversations.map(runConversation));
  await vi.waitUntil(
    () =>
      conversations.every(({ student, recruiter }) =>
        [student, recruiter].every(({ messages }) => messages.length >= 2 * MESSAGES_PER_SIDE),
      ),
    { timeout: TIMEOUT_MS },
  );
}, TIMEOUT_MS);

afterAll(() => listenerStoppers.forEach((stopListening) => stopListening()));

describe('100 students and 10 recruiters who chat at once', () => {
  it('receive each message once, in the order it was sent', () => {
    const listBodies = (reader: Participant, sender: Participant) =>
      reader.messages.filter(({ senderId }) => senderId === sender.id).map(({ body }) => body);

    const receivedBodies = conversations.flatMap(({ student, recruiter }) => [
      listBodies(student, recruiter),
      listBodies(recruiter, student),
    ]);

    expect(receivedBodies).toEqual(Array(200).fill(['0', '1']));
  });

  it('see the same order on both sides', () => {
    expect(conversations.map(({ student }) => student.messages)).toEqual(
      conversations.map(({ recruiter }) => recruiter.messages),
    );
  });

  it.each([
    ['student', MESSAGES_PER_SIDE - 1],
    ['recruiter', MESSAGES_PER_SIDE],
  ] as const)('leave each %s with %i unread', async (role, expectedCount) => {
    const threads = await Promise.all(conversations.map(({ thread }) => readThread(context, thread.id)));

    expect(threads.map((thread) => thread[UNREAD_COUNT_FIELDS[role]])).toEqual(
      Array(100).fill(expectedCount),
    );
  });
});
