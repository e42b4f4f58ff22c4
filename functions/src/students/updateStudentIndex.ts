import { buildStudentIndexEntry, isProfileDiscoverable } from '@engawa/core';
import { omit } from 'es-toolkit';
import type { ServerContext } from '../runtime/ServerContext';
import { findActiveProfile } from './findActiveProfile';

/** The transaction keeps a delayed run from restoring the entry of a student who has since been hidden. */
export function updateStudentIndex(context: ServerContext, studentId: string): Promise<void> {
  const reference = context.firestore.doc(`studentSearchIndex/${studentId}`);
  return context.firestore.runTransaction(async (transaction) => {
    const profile = await findActiveProfile(context, studentId, transaction);
    if (profile !== null && isProfileDiscoverable(profile)) {
      transaction.set(reference, omit(buildStudentIndexEntry(profile), ['id']));
    } else {
      transaction.delete(reference);
    }
  });
}
