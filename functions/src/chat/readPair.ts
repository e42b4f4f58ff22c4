import { type Pair, storageKeySchema } from '@engawa/core';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { requireDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';

// No stricter than the rules, so that nobody escapes a block by making their own document malformed.
export const companyIdentitySchema = z.object({ name: z.string(), logoKey: storageKeySchema.nullable() });
export const studentIdentitySchema = z.object({
  fullName: z.string(),
  photoKey: storageKeySchema.nullable(),
});

/** Fails with `not_found` when the company or the student's profile is missing. */
export async function readPair(
  { firestore }: ServerContext,
  companyId: string,
  studentId: string,
  transaction?: Transaction,
): Promise<Pair> {
  const [company, profile] = await Promise.all([
    requireDocument(firestore.doc(`companies/${companyId}`), companyIdentitySchema, transaction),
    requireDocument(firestore.doc(`studentProfiles/${studentId}`), studentIdentitySchema, transaction),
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
