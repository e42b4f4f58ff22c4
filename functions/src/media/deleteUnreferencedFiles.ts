import type { MediaOwner, MediaOwnerType } from '@engawa/core';
import type { DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';
import { PAIR_COLLECTIONS } from '../chat/refreshPairFields';
import type { ServerContext } from '../runtime/ServerContext';

interface ReferenceSources {
  /** The collections that have one document with the owner's ID. */
  ownerCollections: string[];
  buildQueries(firestore: Firestore, ownerId: string, storageKey: string): Query[];
}

function buildPairQueries(firestore: Firestore, field: string, storageKey: string): Query[] {
  return PAIR_COLLECTIONS.map((name) => firestore.collection(name).where(field, '==', storageKey).limit(1));
}

/** Every document that can hold a storage key. A new kind of reference must be added here. */
const REFERENCE_SOURCES: Record<MediaOwnerType, ReferenceSources> = {
  students: {
    ownerCollections: ['studentProfiles', 'studentSearchIndex'],
    buildQueries: (firestore, studentId, storageKey) => [
      firestore
        .collection('applications')
        .where('studentId', '==', studentId)
        .select('resume.photoKey', 'resume.media'),
      ...buildPairQueries(firestore, 'studentPhotoKey', storageKey),
    ],
  },
  companies: {
    ownerCollections: ['companies', 'companySearchIndex'],
    buildQueries: (firestore, _companyId, storageKey) => [
      firestore.collection('applications').where('companyLogoKey', '==', storageKey).limit(1),
      ...buildPairQueries(firestore, 'companyLogoKey', storageKey),
    ],
  },
  recruiters: {
    ownerCollections: ['recruiters'],
    buildQueries: (firestore, recruiterId, storageKey) => [
      firestore.collection('interests').where('senderProfile.photoKey', '==', storageKey).limit(1),
      firestore
        .collection('threads')
        .where('recruiterIds', 'array-contains', recruiterId)
        .select('recruiterProfiles'),
    ],
  },
  threads: {
    ownerCollections: [],
    buildQueries: (firestore, threadId, storageKey) => [
      firestore.collection(`threads/${threadId}/messages`).where('imageKey', '==', storageKey).limit(1),
    ],
  },
};

/** Searches the raw fields, because a document that fails its schema still references its files. */
function containsKey(snapshots: DocumentSnapshot[], storageKey: string): boolean {
  return JSON.stringify(snapshots.map((snapshot) => snapshot.data())).includes(storageKey);
}

/** Deletes those of `owner`'s `storageKeys` that no document references. */
export async function deleteUnreferencedFiles(
  { firestore, objectStorage }: ServerContext,
  owner: MediaOwner,
  storageKeys: string[],
): Promise<void> {
  const sources = REFERENCE_SOURCES[owner.type];
  const ownerSnapshots = await Promise.all(
    sources.ownerCollections.map((name) => firestore.doc(`${name}/${owner.id}`).get()),
  );
  for (const storageKey of storageKeys.filter((key) => !containsKey(ownerSnapshots, key))) {
    const queries = sources.buildQueries(firestore, owner.id, storageKey);
    const results = await Promise.all(queries.map((query) => query.get()));
    const isReferenced = results.some(({ docs }) => containsKey(docs, storageKey));
    if (!isReferenced) await objectStorage.deleteObject(storageKey);
  }
}
