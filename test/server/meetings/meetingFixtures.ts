import { type CallableRequest, meetingSchema } from '@engawa/core';
import { requireDocument } from '../../../functions/src/runtime/documents';
import { generateId } from '../../support/builders';
import { createTestContext } from '../../support/createTestContext';

export const context = createTestContext();
context.setNow('2027-01-11T09:00+09:00');

/** `time` on 13 January in Japan, two days after the context's clock. */
export function parseTime(time: string) {
  return Date.parse(`2027-01-13T${time}+09:00`);
}

export function buildProposal(studentId: string, overrides: Partial<CallableRequest<'proposeMeeting'>> = {}) {
  return {
    meetingId: generateId('meeting'),
    studentId,
    kind: 'casual',
    durationMinutes: 30,
    isOnline: true,
    location: 'https://meet.example/aoba',
    proposedTimes: [parseTime('10:00')],
    ...overrides,
  } satisfies CallableRequest<'proposeMeeting'>;
}

export function readMeeting(meetingId: string) {
  return requireDocument(context.firestore.doc(`meetings/${meetingId}`), meetingSchema);
}

/** The thread's messages that report a meeting's change to `status`. */
export async function listEventMessages(threadId: string, status: string) {
  const messages = context.firestore.collection(`threads/${threadId}/messages`);
  return (await messages.where('meetingEvent.status', '==', status).get()).docs.map((document) =>
    document.data(),
  );
}
