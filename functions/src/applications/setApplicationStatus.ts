import { type Applicant, applicantSchema, COMPANY_TRANSITIONS, DomainError } from '@engawa/core';
import type { Transaction } from 'firebase-admin/firestore';
import { isPairBlocked } from '../account/isPairBlocked';
import { ensureThread } from '../chat/ensureThread';
import { readPair } from '../chat/readPair';
import { sendNotification } from '../notifications/sendNotification';
import type { CallableHandler } from '../runtime/createCallable';
import { findDocument } from '../runtime/documents';
import { requireRecruiter } from '../runtime/requireCaller';
import type { ServerContext } from '../runtime/ServerContext';
import { findActiveProfile } from '../students/findActiveProfile';

async function isStudentReachable(
  context: ServerContext,
  transaction: Transaction,
  application: Applicant,
): Promise<boolean> {
  const [profile, isBlocked] = await Promise.all([
    findActiveProfile(context, application.studentId, transaction),
    isPairBlocked(context, application, transaction),
  ]);
  return profile !== null && !isBlocked;
}

async function openInterviewThread(
  context: ServerContext,
  transaction: Transaction,
  { companyId, studentId, postingTitle }: Applicant,
  senderId: string,
): Promise<string> {
  const pair = await readPair(context, companyId, studentId, transaction);
  const origin = { kind: 'interview', senderId, text: postingTitle } as const;
  return (await ensureThread(context, transaction, pair, origin)).threadId;
}

/**
 * Requesting the status that the application already has succeeds, and changes nothing. A blocked or
 * suspended student's application can still be moved, without a thread or a notification.
 */
export const setApplicationStatus: CallableHandler<'setApplicationStatus'> = async (
  context,
  caller,
  { applicationId, expectedStatus, status },
) => {
  const recruiter = await requireRecruiter(context, caller);
  if (!COMPANY_TRANSITIONS[expectedStatus].includes(status)) {
    throw new DomainError('invalid_request', `a company cannot change status ${expectedStatus} to ${status}`);
  }
  const reference = context.firestore.doc(`applications/${applicationId}`);

  const change = await context.firestore.runTransaction(async (transaction) => {
    const application = await findDocument(reference, applicantSchema, transaction);
    if (application?.companyId !== recruiter.companyId) {
      throw new DomainError(
        'not_found',
        `company ${recruiter.companyId} has no application ${applicationId}`,
      );
    }
    if (application.resume === null) {
      throw new DomainError('student_unavailable', `student ${application.studentId} is deleted`);
    }
    if (application.status === status) return null;
    if (application.status !== expectedStatus) {
      throw new DomainError(
        'application_changed',
        `application ${applicationId} has status ${application.status}, expected ${expectedStatus}`,
      );
    }
    const isReachable = await isStudentReachable(context, transaction, application);
    const threadId =
      isReachable && status === 'interview'
        ? await openInterviewThread(context, transaction, application, recruiter.id)
        : null;
    transaction.update(reference, { status, updatedAt: context.getNow() });
    return { application, isReachable, threadId };
  });

  if (change?.isReachable) {
    const { studentId, companyName, postingTitle } = change.application;
    await sendNotification(
      context,
      { studentId },
      { kind: 'application_status', applicationId, companyName, postingTitle },
    );
  }
  return { threadId: change?.threadId ?? null };
};
