import {
  getEndTime,
  type Meeting,
  type Message,
  pairSchema,
  type Role,
  type Thread,
  threadSchema,
} from '@engawa/core';
import { range } from 'es-toolkit';
import { requireDocument } from '../../functions/src/runtime/documents';
import type { ServerContext } from '../../functions/src/runtime/ServerContext';
import { findRecruiterProfile } from '../../functions/src/staff/recruiterCopies';
import { generateId, toStoredFields } from './builders';
import { createCompany, createRecruiter, createStudent, createThread } from './creators';

const THREAD_AGE_MS = 3 * 86_400_000;

export interface Sender {
  id: string;
  role: Role;
}

/** A company with one recruiter, a student, and their thread, which is three days old and has no messages. */
export async function createChat(context: ServerContext, threadOverrides: Partial<Thread> = {}) {
  const [company, profile] = await Promise.all([createCompany(context), createStudent(context)]);
  const recruiter = await createRecruiter(context, { companyId: company.id });
  const createdAt = context.getNow().getTime() - THREAD_AGE_MS;
  const thread = await createThread(
    context,
    { company, student: profile },
    { createdAt, lastMessageAt: createdAt, ...threadOverrides },
  );
  return {
    company,
    thread,
    student: { ...profile, role: 'student' as const },
    recruiter: { ...recruiter, role: 'recruiter' as const },
  };
}

export function buildMessage(sender: Sender, overrides: Partial<Message> = {}): Message {
  return {
    id: generateId('message'),
    senderId: sender.id,
    senderRole: sender.role,
    body: 'Hello',
    imageKey: null,
    sentAt: Date.now(),
    isDeleted: false,
    meetingEvent: null,
    ...overrides,
  };
}

export async function createMessage(
  context: ServerContext,
  thread: Thread,
  sender: Sender,
  overrides: Partial<Message> = {},
) {
  const message = buildMessage(sender, overrides);
  await context.firestore.doc(`threads/${thread.id}/messages/${message.id}`).set(toStoredFields(message));
  return message;
}

/** "Message 1" to "Message {messageCount}", a second apart from the thread's creation on. */
export async function createMessages(
  context: ServerContext,
  thread: Thread,
  sender: Sender,
  messageCount: number,
) {
  const writer = context.firestore.bulkWriter({ throttling: false });
  for (const number of range(1, messageCount + 1)) {
    const message = buildMessage(sender, {
      body: `Message ${number}`,
      sentAt: thread.createdAt + number * 1_000,
    });
    void writer.create(
      context.firestore.doc(`threads/${thread.id}/messages/${message.id}`),
      toStoredFields(message),
    );
  }
  await writer.close();
}

export function createReadState(context: ServerContext, thread: Thread, userId: string, readAt: number) {
  return context.firestore.doc(`threads/${thread.id}/readStates/${userId}`).set({ readAt: new Date(readAt) });
}

export function readThread(context: ServerContext, threadId: string) {
  return requireDocument(context.firestore.doc(`threads/${threadId}`), threadSchema);
}

export async function listMessageBodies(context: ServerContext, threadId: string) {
  const { docs } = await context.firestore.collection(`threads/${threadId}/messages`).orderBy('sentAt').get();
  return docs.map((document) => document.get('body') as string);
}

/** A proposal, with its card in the chat. With `startsAt` and no `status`, the meeting is confirmed. */
export async function createMeeting(
  context: ServerContext,
  { thread, recruiter }: { thread: Thread; recruiter: { id: string } },
  overrides: Partial<Meeting> & Pick<Meeting, 'proposedTimes'>,
) {
  const { proposedTimes, startsAt = null, durationMinutes = 30 } = overrides;
  const meeting: Meeting = {
    id: generateId('meeting'),
    ...pairSchema.parse(thread),
    recruiterId: recruiter.id,
    recruiterName: (await findRecruiterProfile(context, recruiter.id))?.displayName ?? '',
    kind: 'casual',
    isOnline: true,
    location: 'https://meet.example/aoba',
    durationMinutes,
    status: startsAt === null ? 'proposed' : 'confirmed',
    startsAt,
    endsAt: getEndTime(startsAt ?? Math.max(...proposedTimes), durationMinutes),
    cancelledBy: null,
    closureReason: null,
    createdAt: Date.now(),
    ...overrides,
  };
  await context.firestore.doc(`meetings/${meeting.id}`).set(toStoredFields(meeting));
  await createMessage(
    context,
    thread,
    { id: recruiter.id, role: 'recruiter' },
    {
      body: '',
      sentAt: meeting.createdAt,
      meetingEvent: {
        meetingId: meeting.id,
        status: 'proposed',
        proposedTimeCount: proposedTimes.length,
        startsAt: null,
      },
    },
  );
  return meeting;
}
