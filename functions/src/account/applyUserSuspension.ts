import { findDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import { endRecruiterCommitments } from './endRecruiterCommitments';
import { suspendedUserSchema } from './suspension';
import { syncPartyClosures } from './syncPairClosure';

/** Brings a user's threads, interests and meetings in line with their current `isSuspended`. */
export async function applyUserSuspension(context: ServerContext, userId: string): Promise<void> {
  const user = await findDocument(context.firestore.doc(`users/${userId}`), suspendedUserSchema);
  if (user?.role === 'student') await syncPartyClosures(context, 'studentId', userId);
  // `applyCompanyStatus` ends those of a whole company, under its own reason.
  else if (user?.isSuspended && !user.isSuspendedWithCompany) await endRecruiterCommitments(context, userId);
}
