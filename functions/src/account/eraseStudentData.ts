import { WITHDRAWABLE_STATUSES } from '@engawa/core';
import { refreshStudentFields } from '../chat/refreshPairFields';
import { releaseStudentReservations } from '../events/releaseStudentReservations';
import { deleteUnreferencedFiles } from '../media/deleteUnreferencedFiles';
import type { ServerContext } from '../runtime/ServerContext';
import { updateStudentIndex } from '../students/updateStudentIndex';
import { deleteMatches, updateMatches } from './bulkWrites';
import { deleteFiles, listOwnerKeys } from './storedFiles';
import { syncPartyClosures } from './syncPairClosure';

/** The company keeps an anonymous row, and one that was undecided stops counting as work to do. */
async function eraseApplications(context: ServerContext, studentId: string): Promise<void> {
  const query = context.firestore.collection('applications').where('studentId', '==', studentId);
  // The résumé goes first, because a withdrawal that has one sends its name in a notification.
  await updateMatches(query, { resume: null, entrySheet: null });
  await updateMatches(query.where('status', 'in', WITHDRAWABLE_STATUSES), {
    status: 'withdrawn',
    updatedAt: context.getNow(),
  });
}

/** Images that were uploaded for a message which was never sent. */
async function deleteUnsentImages(context: ServerContext, studentId: string): Promise<void> {
  const threads = await context.firestore
    .collection('threads')
    .where('studentId', '==', studentId)
    .select()
    .get();
  for (const { id } of threads.docs) {
    const owner = { type: 'threads', id } as const;
    await deleteUnreferencedFiles(context, owner, await listOwnerKeys(context, owner));
  }
}

export async function eraseStudentData(context: ServerContext, studentId: string): Promise<void> {
  const { firestore } = context;
  await syncPartyClosures(context, 'studentId', studentId);
  await firestore.recursiveDelete(firestore.doc(`studentProfiles/${studentId}`));
  await refreshStudentFields(context, studentId);
  await updateStudentIndex(context, studentId);
  await eraseApplications(context, studentId);
  await releaseStudentReservations(context, studentId);
  await deleteMatches(firestore.collection('blocks').where('studentId', '==', studentId));
  await firestore.doc(`studentRelations/${studentId}`).delete();
  await deleteMatches(
    firestore
      .collection('abuseReports')
      .where('studentId', '==', studentId)
      .where('reporterRole', '==', 'recruiter'),
  );
  await deleteFiles(context, await listOwnerKeys(context, { type: 'students', id: studentId }));
  await deleteUnsentImages(context, studentId);
}
