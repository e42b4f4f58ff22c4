import { findDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import { endRecruiterCommitments } from './endRecruiterCommitments';
import { suspendedUserSchema } from './suspension';
import { syncPartyClosures } from './syncPairClosure';

/** Brings a user's threads, interests and meetings in line with their `isSuspended` and `removalReason`. */
export async function applyUserRestriction(context: ServerContext, userId: string): Promise<void> {
  const user = await findDocument(context.firestore.doc(`users/${userId}`), suspendedUserSchema);
  if (user === null) return;
  if (user.role === 'student') return syncPartyClosures(context, 'studentId', userId);

  // `applyCompanyStatus` ends those of a suspended or closed company, under its own reason.
  const isSuspendedAlone = user.isSuspended && !user.isSuspendedWithCompany;
  if (isSuspendedAlone || user.removalReason === 'removed') await endRecruiterCommitments(context, userId);
}
