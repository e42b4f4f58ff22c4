import {
  type Applicant,
  type ApplicationStage,
  getApplicationStage,
  type PushNotification,
} from '@engawa/core';
import { isPairBlocked } from '../account/isPairBlocked';
import { sendNotification } from '../notifications/sendNotification';
import type { ServerContext } from '../runtime/ServerContext';

/** The stages that only the student can bring about. */
const CHANGES_BY_STAGE: Partial<Record<ApplicationStage, PushNotification<'application'>['change']>> = {
  submitted: 'submitted',
  withdrawn: 'withdrawn',
  accepted: 'offer_accepted',
  declined: 'offer_declined',
};

/** Tells the company that the student applied, withdrew or answered a job offer. */
export async function notifyStudentAction(
  context: ServerContext,
  before: Applicant | null,
  after: Applicant,
  triggerEventId: string,
): Promise<void> {
  const stage = getApplicationStage(after);
  const change = CHANGES_BY_STAGE[stage];
  const isStageUnchanged = before !== null && getApplicationStage(before) === stage;
  if (change === undefined || isStageUnchanged || after.resume === null) return;
  if (await isPairBlocked(context, after)) return;

  const { id: applicationId, companyId, postingTitle, resume } = after;
  await sendNotification(
    context,
    { companyId },
    { kind: 'application', applicationId, studentName: resume.fullName, postingTitle, change },
    triggerEventId,
  );
}
