import { buildStudentIndexEntry, type StudentProfile } from '@engawa/core';
import { chunk } from 'es-toolkit';
import type { ServerContext } from '../../functions/src/runtime/ServerContext';
import { generateId } from './builders';

const BATCH_SIZE = 500;

/** Writes only the index documents, each under a new ID. */
export async function seedStudentIndex({ firestore }: ServerContext, profiles: StudentProfile[]) {
  for (const batchProfiles of chunk(profiles, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const profile of batchProfiles) {
      const { id, ...entry } = buildStudentIndexEntry(profile);
      batch.set(firestore.doc(`studentSearchIndex/${generateId('student')}`), entry);
    }
    await batch.commit();
  }
}
