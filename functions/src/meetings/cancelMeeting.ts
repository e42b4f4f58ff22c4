import { DomainError, isMeetingActive } from '@engawa/core';
import type { CallableHandler } from '../runtime/createCallable';
import { requireUser } from '../runtime/requireCaller';
import { requireOwnMeeting, saveMeetingChange } from './meetingDocuments';

/** The student, or any recruiter of the company, cancels a proposal or a confirmed meeting. */
export const cancelMeeting: CallableHandler<'cancelMeeting'> = async (context, caller, { meetingId }) => {
  const user = await requireUser(context, caller);

  await context.firestore.runTransaction(async (transaction) => {
    const meeting = await requireOwnMeeting(context, transaction, user, meetingId);
    if (meeting.status === 'cancelled') return;
    if (!isMeetingActive(meeting, context.getNow().getTime())) {
      throw new DomainError('meeting_changed', `meeting ${meetingId} was declined or has ended`);
    }
    const role = user.id === meeting.studentId ? 'student' : 'recruiter';
    saveMeetingChange(
      context,
      transaction,
      { ...meeting, status: 'cancelled', cancelledBy: role },
      { id: user.id, role },
    );
  });
  return {};
};
