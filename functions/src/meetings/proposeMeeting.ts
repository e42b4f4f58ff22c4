import {
  buildThreadId,
  DomainError,
  getEndTime,
  hasTimeClash,
  type Meeting,
  meetingSchema,
  pairSchema,
  threadSchema,
} from '@engawa/core';
import { isEqual, uniq } from 'es-toolkit';
import type { CallableHandler } from '../runtime/createCallable';
import { findDocument, requireDocument } from '../runtime/documents';
import { requireRecruiter } from '../runtime/requireCaller';
import { findRecruiterProfile } from '../staff/recruiterCopies';
import { assertProposed, listRecruiterMeetings, saveMeeting, saveMeetingChange } from './meetingDocuments';

/** A form that is corrected after a lost response repeats its `meetingId`, and replaces the stored proposal. */
export const proposeMeeting: CallableHandler<'proposeMeeting'> = async (context, caller, request) => {
  const { firestore } = context;
  const { meetingId, studentId, ...proposal } = request;
  const recruiter = await requireRecruiter(context, caller);
  const threadId = buildThreadId(recruiter.companyId, studentId);
  const proposedTimes = uniq(proposal.proposedTimes).sort((left, right) => left - right);

  await firestore.runTransaction(async (transaction) => {
    const existingMeeting = await findDocument(
      firestore.doc(`meetings/${meetingId}`),
      meetingSchema,
      transaction,
    );
    if (existingMeeting) {
      if (existingMeeting.recruiterId !== recruiter.id || existingMeeting.studentId !== studentId) {
        throw new DomainError('forbidden', `meeting ${meetingId} belongs to another recruiter or student`);
      }
      if (isEqual(existingMeeting, { ...existingMeeting, ...proposal, proposedTimes })) return;
      assertProposed(existingMeeting);
    }

    const thread = await requireDocument(firestore.doc(`threads/${threadId}`), threadSchema, transaction);
    if (!thread.isOpen) throw new DomainError('thread_closed', `thread ${threadId} is closed`);

    const nowMs = context.getNow().getTime();
    const recruiterMeetings = await listRecruiterMeetings(context, transaction, recruiter.id);
    const unavailableTime = proposedTimes.find(
      (time) => time <= nowMs || hasTimeClash(time, proposal.durationMinutes, recruiterMeetings),
    );
    if (unavailableTime !== undefined) {
      throw new DomainError('time_unavailable', `proposed time ${unavailableTime} is past or booked`);
    }

    const profile = await findRecruiterProfile(context, recruiter.id, transaction);
    const meeting: Meeting = {
      id: meetingId,
      ...pairSchema.parse(thread),
      ...proposal,
      proposedTimes,
      recruiterId: recruiter.id,
      recruiterName: profile?.displayName ?? '',
      status: 'proposed',
      startsAt: null,
      endsAt: getEndTime(Math.max(...proposedTimes), proposal.durationMinutes),
      cancelledBy: null,
      closureReason: null,
      createdAt: nowMs,
    };
    if (existingMeeting) saveMeeting(context, transaction, meeting);
    else saveMeetingChange(context, transaction, meeting, { id: recruiter.id, role: 'recruiter' });
  });
  return {};
};
