import { companySchema, type Pair, studentProfileSchema } from '@engawa/core';
import type { Transaction } from 'firebase-admin/firestore';
import { requireDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';

/** Fails with `not_found` when the company or the student's profile is missing. */
export async function readPair(
  { firestore }: ServerContext,
  companyId: string,
  studentId: string,
  transaction?: Transaction,
): Promise<Pair> {
  const [company, profile] = await Promise.all([
    requireDocument(firestore.doc(`companies/${companyId}`), companySchema, transaction),
    requireDocument(firestore.doc(`studentProfiles/${studentId}`), studentProfileSchema, transaction),
  ]);
  return {
    companyId,
    companyName: company.name,
    companyLogoKey: company.logoKey,
    studentId,
    studentName: profile.fullName,
    studentPhotoKey: profile.photoKey,
  };
}
