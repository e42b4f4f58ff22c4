import { DomainError, getEndTime, getOpenTimes, hasTimeClash, type Meeting } from '@engawa/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallableHandler } from '../runtime/createCallable';
import { requireStudent } from '../runtime/requireCaller';
import type { ServerContext } from '../runtime/ServerContext';
import {
  assertProposed,
  listRecruiterMeetings,
  requireOwnMeeting,
  saveMeetingChange,
} from './meetingDocuments';

function withdrawClashingTimes(
  { firestore }: ServerContext,
  transaction: Transaction,
  proposal: Meeting,
  confirmedMeeting: Meeting,
): void {
  const freeTimes = proposal.proposedTimes.filter(
    (time) => !hasTimeClash(time, proposal.durationMinutes, [confirmedMeeting]),
  );
  if (freeTimes.length === proposal.proposedTimes.length) return;
  transaction.update(firestore.doc(`meetings/${proposal.id}`), {
    proposedTimes: freeTimes.map((time) => new Date(time)),
  });
}

export const confirmMeeting: CallableHandler<'confirmMeeting'> = async (
  context,
  caller,
  { meetingId, startsAt },
) => {
  const student = await requireStudent(context, caller);

  await context.firestore.runTransaction(async (transaction) => {
    const meeting = await requireOwnMeeting(context, transaction, student, meetingId);
    if (meeting.status === 'confirmed' && meeting.startsAt === startsAt) return;
    assertProposed(meeting);
    if (!getOpenTimes(meeting, context.getNow().getTime()).includes(startsAt)) {
      throw new DomainError('time_unavailable', `startsAt ${startsAt} is not open in meeting ${meetingId}`);
    }

    const confirmedMeeting: Meeting = {
      ...meeting,
      status: 'confirmed',
      startsAt,
      endsAt: getEndTime(startsAt, meeting.durationMinutes),
    };
    const otherProposals = (await listRecruiterMeetings(context, transaction, meeting.recruiterId)).filter(
      ({ id, status }) => id !== meetingId && status === 'proposed',
    );
    saveMeetingChange(context, transaction, confirmedMeeting, { id: student.id, role: 'student' });
    for (const proposal of otherProposals)
      withdrawClashingTimes(context, transaction, proposal, confirmedMeeting);
  });
  return {};
};
