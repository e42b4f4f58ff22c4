import {
  buildThreadId,
  DomainError,
  type Meeting,
  meetingSchema,
  type messageSchema,
  type Role,
  type User,
} from '@engawa/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { listDocuments, requireDocument, type StoredFields } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';

function toOptionalDate(instant: number | null): Date | null {
  return instant === null ? null : new Date(instant);
}

/** Fails with `forbidden` unless `user` is the meeting's student or a recruiter of its company. */
export async function requireOwnMeeting(
  { firestore }: ServerContext,
  transaction: Transaction,
  user: User,
  meetingId: string,
): Promise<Meeting> {
  const meeting = await requireDocument(firestore.doc(`meetings/${meetingId}`), meetingSchema, transaction);
  if (meeting.studentId !== user.id && meeting.companyId !== user.companyId) {
    throw new DomainError('forbidden', `user ${user.id} is not a party to meeting ${meetingId}`);
  }
  return meeting;
}

export function assertProposed(meeting: Meeting): void {
  if (meeting.status !== 'proposed') {
    throw new DomainError(
      'meeting_changed',
      `meeting ${meeting.id} has status ${meeting.status}, expected proposed`,
    );
  }
}

/** The recruiter's meetings, of any status, that have not ended. */
export function listRecruiterMeetings(
  context: ServerContext,
  transaction: Transaction,
  recruiterId: string,
): Promise<Meeting[]> {
  const query = context.firestore
    .collection('meetings')
    .where('recruiterId', '==', recruiterId)
    .where('endsAt', '>', context.getNow());
  return listDocuments(query, meetingSchema, transaction);
}

export function saveMeeting({ firestore }: ServerContext, transaction: Transaction, meeting: Meeting): void {
  const { id, ...fields } = meeting;
  const startsAt = toOptionalDate(meeting.startsAt);
  transaction.set(firestore.doc(`meetings/${id}`), {
    ...fields,
    proposedTimes: meeting.proposedTimes.map((time) => new Date(time)),
    startsAt,
    endsAt: new Date(meeting.endsAt),
    createdAt: new Date(meeting.createdAt),
  });
}

/** Writes `meeting`, and the message from `sender` that reports its status in the pair's thread. */
export function saveMeetingChange(
  context: ServerContext,
  transaction: Transaction,
  meeting: Meeting,
  sender: { id: string; role: Role },
): void {
  saveMeeting(context, transaction, meeting);

  const threadId = buildThreadId(meeting.companyId, meeting.studentId);
  transaction.create(context.firestore.collection(`threads/${threadId}/messages`).doc(), {
    senderId: sender.id,
    senderRole: sender.role,
    body: '',
    imageKey: null,
    sentAt: FieldValue.serverTimestamp(),
    meetingEvent: {
      meetingId: meeting.id,
      status: meeting.status,
      proposedTimeCount: meeting.proposedTimes.length,
      startsAt: meeting.startsAt,
    },
  } satisfies StoredFields<typeof messageSchema>);
}
