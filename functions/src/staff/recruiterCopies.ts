import { type RecruiterProfile, storedRecruiterProfileSchema } from '@engawa/core';
import { isEqual } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { updateMatches } from '../account/bulkWrites';
import { findDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';

/** Null for a deleted account. Write a copy in the same `transaction`, so that it misses no rename or deletion. */
export function findRecruiterProfile(
  { firestore }: ServerContext,
  recruiterId: string,
  transaction?: Transaction,
): Promise<RecruiterProfile | null> {
  return findDocument(firestore.doc(`recruiters/${recruiterId}`), storedRecruiterProfileSchema, transaction);
}

/** The thread's fields for one recruiter's copy, to be merged. `recruiterIds` lets a query find the copies. */
export function buildThreadRecruiterFields(recruiterId: string, profile: RecruiterProfile | null): object {
  return { recruiterIds: FieldValue.arrayUnion(recruiterId), recruiterProfiles: { [recruiterId]: profile } };
}

export function copyRecruiterToThread(
  context: ServerContext,
  threadId: string,
  recruiterId: string,
): Promise<void> {
  const reference = context.firestore.doc(`threads/${threadId}`);
  return context.firestore.runTransaction(async (transaction) => {
    const profile = await findRecruiterProfile(context, recruiterId, transaction);
    transaction.set(reference, buildThreadRecruiterFields(recruiterId, profile), { merge: true });
  });
}

/** Copies the recruiter's current profile to their threads, offers and meetings. A deleted one clears them. */
export async function refreshRecruiterCopies(context: ServerContext, recruiterId: string): Promise<void> {
  const { firestore } = context;
  const profile = await findRecruiterProfile(context, recruiterId);
  await Promise.all([
    updateMatches(firestore.collection('threads').where('recruiterIds', 'array-contains', recruiterId), {
      [`recruiterProfiles.${recruiterId}`]: profile,
    }),
    updateMatches(firestore.collection('interests').where('senderId', '==', recruiterId), {
      senderProfile: profile,
    }),
    updateMatches(firestore.collection('meetings').where('recruiterId', '==', recruiterId), {
      recruiterName: profile?.displayName ?? '',
    }),
  ]);

  // These writes may have overtaken those of a later change.
  if (!isEqual(await findRecruiterProfile(context, recruiterId), profile))
    await refreshRecruiterCopies(context, recruiterId);
}
