import { userSchema } from '@engawa/core';
import { FirebaseAuthError } from 'firebase-admin/auth';
import { requireDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import { refreshRecruiterCopies } from '../staff/recruiterCopies';
import { deleteMatches, updateMatches } from './bulkWrites';
import { endRecruiterCommitments } from './endRecruiterCommitments';
import { eraseSentInterests, eraseSentMessages } from './eraseSentText';
import { eraseStudentData } from './eraseStudentData';
import { deleteFiles, listOwnerKeys } from './storedFiles';

async function deleteAuthUser({ auth }: ServerContext, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

async function eraseRecruiterData(context: ServerContext, recruiterId: string): Promise<void> {
  const { firestore } = context;
  await firestore.doc(`recruiters/${recruiterId}`).delete();
  await endRecruiterCommitments(context, recruiterId);
  await refreshRecruiterCopies(context, recruiterId);
  await updateMatches(firestore.collection('meetings').where('recruiterId', '==', recruiterId), {
    location: '',
  });
  await deleteFiles(context, await listOwnerKeys(context, { type: 'recruiters', id: recruiterId }));
}

/**
 * Erases what a deleted account left, and every copy of it. Each step finds its documents by the user's ID,
 * which stays, so the whole is safe to repeat from the start after any failure.
 */
export async function eraseAccountData(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  const { role, deletedAt } = await requireDocument(firestore.doc(`users/${userId}`), userSchema);
  if (deletedAt === null) throw new Error(`user ${userId} has deletedAt null, expected a deleted account`);

  if (role === 'student') await eraseStudentData(context, userId);
  if (role === 'recruiter') await eraseRecruiterData(context, userId);
  await eraseSentMessages(context, userId);
  await eraseSentInterests(context, userId);
  // The report itself stays: someone who was harassed may leave before the operator has read it.
  await updateMatches(firestore.collection('abuseReports').where('reporterId', '==', userId), {
    comment: '',
  });
  await deleteMatches(firestore.collection('deviceTokens').where('userId', '==', userId));
  await firestore.doc(`userSettings/${userId}`).delete();
  await deleteAuthUser(context, userId);
}
