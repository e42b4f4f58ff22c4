import { isActiveUser, type StudentProfile, studentProfileSchema, userSchema } from '@engawa/core';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';

/** Null when the student is deleted or suspended. */
export async function findActiveProfile(
  { firestore }: ServerContext,
  studentId: string,
  transaction?: Transaction,
): Promise<StudentProfile | null> {
  const [user, profile] = await Promise.all([
    findDocument(firestore.doc(`users/${studentId}`), userSchema, transaction),
    findDocument(firestore.doc(`studentProfiles/${studentId}`), studentProfileSchema, transaction),
  ]);
  return isActiveUser(user) ? profile : null;
}
