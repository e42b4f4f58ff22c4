import {
  type Application,
  type ApplicationOverview,
  applicationOverviewSchema,
  type ApplicationStage,
  buildApplicationId,
  canSubmitApplication,
  DomainError,
  getApplicationStage,
  getErrorReason,
  type OfferResponse,
  type ResumeSnapshot,
} from '@engawa/core';
import { doc, type DocumentReference, serverTimestamp, type Transaction } from 'firebase/firestore';
import type { Backend } from '../backend';
import { commitWrite, parseDocument } from '../documents';

export interface ApplicationContent extends Pick<Application, 'entrySheet'> {
  resume: ResumeSnapshot;
}

export type Submission = ApplicationContent &
  Pick<
    Application,
    'postingId' | 'postingTitle' | 'companyId' | 'companyName' | 'companyLogoKey' | 'studentId'
  >;

/** What a student can do to an application that exists. */
export type StudentDecision = Extract<ApplicationStage, 'withdrawn' | OfferResponse>;

interface RepeatableWrite {
  applicationId: string;
  writeApplication: (transaction: Transaction, reference: DocumentReference) => unknown;
  isApplied: (application: ApplicationOverview | null) => boolean;
  refusalError: DomainError;
}

/** The rules refuse a write that has already been applied, so a refusal is checked against the stored state. */
async function commitRepeatableWrite(backend: Backend, write: RepeatableWrite): Promise<void> {
  const reference = doc(backend.firestore, 'applications', write.applicationId);
  try {
    await commitWrite(backend, (transaction) => write.writeApplication(transaction, reference));
  } catch (error) {
    if (getErrorReason(error) !== 'forbidden') throw error;
    // While a listener is on the document, only a transaction reads past that listener's older snapshot.
    const snapshot = await commitWrite(backend, (transaction) => transaction.get(reference));
    if (!write.isApplied(parseDocument(snapshot, applicationOverviewSchema))) throw write.refusalError;
  }
}

export function submitApplication(backend: Backend, submission: Submission): Promise<void> {
  const applicationId = buildApplicationId(submission.postingId, submission.studentId);
  const fields = {
    ...submission,
    status: 'submitted',
    offerResponse: null,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  };
  return commitRepeatableWrite(backend, {
    applicationId,
    writeApplication: (transaction, reference) => transaction.set(reference, fields),
    isApplied: (application) => !canSubmitApplication(application),
    refusalError: new DomainError('forbidden', `rules refused application ${applicationId}`),
  });
}

export function writeStudentDecision(
  backend: Backend,
  applicationId: string,
  decision: StudentDecision,
): Promise<void> {
  const fields = decision === 'withdrawn' ? { status: decision } : { offerResponse: decision };
  return commitRepeatableWrite(backend, {
    applicationId,
    writeApplication: (transaction, reference) =>
      transaction.update(reference, { ...fields, updatedAt: serverTimestamp() }),
    isApplied: (application) => application !== null && getApplicationStage(application) === decision,
    refusalError: new DomainError(
      'application_changed',
      `application ${applicationId} cannot be ${decision}`,
    ),
  });
}
