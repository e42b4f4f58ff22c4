import { companySchema, type Pair, studentProfileSchema } from '@engawa/core';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';

/** The collections whose documents hold a copy of `pairSchema`. */
const PAIR_COLLECTIONS = ['threads', 'interests', 'meetings'];

async function updateCopies(
  { firestore }: ServerContext,
  transaction: Transaction,
  owner: { field: 'companyId' | 'studentId'; id: string },
  fields: Partial<Pair>,
): Promise<void> {
  const snapshots = await Promise.all(
    PAIR_COLLECTIONS.map((name) =>
      transaction.get(firestore.collection(name).where(owner.field, '==', owner.id).select()),
    ),
  );
  for (const document of snapshots.flatMap(({ docs }) => docs)) transaction.update(document.ref, fields);
}

/** Copies the student's current name and photo. A deleted profile clears them. */
export function refreshStudentFields(context: ServerContext, studentId: string): Promise<void> {
  const reference = context.firestore.doc(`studentProfiles/${studentId}`);
  // In a transaction, so that a late run cannot restore a name that a deletion has cleared.
  return context.firestore.runTransaction(async (transaction) => {
    const profile = await findDocument(
      reference,
      studentProfileSchema.pick({ fullName: true, photoKey: true }),
      transaction,
    );
    await updateCopies(
      context,
      transaction,
      { field: 'studentId', id: studentId },
      { studentName: profile?.fullName ?? '', studentPhotoKey: profile?.photoKey ?? null },
    );
  });
}

/** Copies the company's current name and logo. */
export function refreshCompanyFields(context: ServerContext, companyId: string): Promise<void> {
  const reference = context.firestore.doc(`companies/${companyId}`);
  return context.firestore.runTransaction(async (transaction) => {
    const company = await findDocument(reference, companySchema, transaction);
    if (company === null) return;
    await updateCopies(
      context,
      transaction,
      { field: 'companyId', id: companyId },
      { companyName: company.name, companyLogoKey: company.logoKey },
    );
  });
}
