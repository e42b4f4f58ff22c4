import type { ApplicationOverview, ApplicationStatus } from './application';

type ApplicationState = Pick<ApplicationOverview, 'status' | 'offerResponse'>;

/** The statuses that a company may move an application to, by its current status. */
export const COMPANY_TRANSITIONS: Record<ApplicationStatus, readonly ApplicationStatus[]> = {
  submitted: ['reviewing', 'interview', 'rejected'],
  reviewing: ['interview', 'rejected'],
  interview: ['offer', 'rejected'],
  offer: [],
  rejected: ['reviewing'],
  withdrawn: [],
};

/** The statuses before a decision. The security rules hold the same list. */
export const WITHDRAWABLE_STATUSES: readonly ApplicationStatus[] = ['submitted', 'reviewing', 'interview'];

/** The statuses of a successful application, in order. */
export const PIPELINE_STATUSES = ['submitted', 'reviewing', 'interview', 'offer'] as const;

/** The status as it is shown, which for an answered job offer is the answer. */
export type ApplicationStage = ApplicationStatus | 'accepted' | 'declined';

export function getApplicationStage({ status, offerResponse }: ApplicationState): ApplicationStage {
  return status === 'offer' ? (offerResponse ?? status) : status;
}

export function canWithdrawApplication({ status }: Pick<ApplicationState, 'status'>): boolean {
  return WITHDRAWABLE_STATUSES.includes(status);
}

/** A student has one application a posting, and only a withdrawn one can be replaced. */
export function canSubmitApplication(existingApplication: Pick<ApplicationState, 'status'> | null): boolean {
  return existingApplication === null || existingApplication.status === 'withdrawn';
}
