import type { CallableHandler } from '../runtime/createCallable';
import { requireStudent } from '../runtime/requireCaller';
import { assertProposed, requireOwnMeeting, saveMeetingChange } from './meetingDocuments';

/** The student answers that none of the proposed times fits. */
export const declineMeeting: CallableHandler<'declineMeeting'> = async (context, caller, { meetingId }) => {
  const student = await requireStudent(context, caller);

  await context.firestore.runTransaction(async (transaction) => {
    const meeting = await requireOwnMeeting(context, transaction, student, meetingId);
    if (meeting.status === 'declined') return;
    assertProposed(meeting);
    saveMeetingChange(
      context,
      transaction,
      { ...meeting, status: 'declined' },
      { id: student.id, role: 'student' },
    );
  });
  return {};
};
