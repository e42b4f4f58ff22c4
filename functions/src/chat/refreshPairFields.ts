import { studentRelationsSchema } from '@engawa/core';
import { isEqual } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { updateMatches } from '../account/bulkWrites';
import { findDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import { companyIdentitySchema, studentIdentitySchema } from './readPair';

/** The collections whose documents hold a copy of `pairSchema`. */
export const PAIR_COLLECTIONS = ['threads', 'interests', 'meetings'];

const COMPANY_COPY_COLLECTIONS = [...PAIR_COLLECTIONS, 'applications', 'events'];

function buildCopyQueries(
  { firestore }: ServerContext,
  collectionNames: string[],
  field: 'companyId' | 'studentId',
  id: string,
): Query[] {
  return collectionNames.map((name) => firestore.collection(name).where(field, '==', id).select('companyId'));
}

/** Copies the student's current name and photo, except to a company they block. A deleted profile clears all. */
export function refreshStudentFields(context: ServerContext, studentId: string): Promise<void> {
  const reference = context.firestore.doc(`studentProfiles/${studentId}`);
  const relationsReference = context.firestore.doc(`studentRelations/${studentId}`);
  // In a transaction, so that a late run cannot restore a name that a deletion has cleared.
  return context.firestore.runTransaction(async (transaction) => {
    const profile = await findDocument(reference, studentIdentitySchema, transaction);
    const relations =
      profile && (await findDocument(relationsReference, studentRelationsSchema, transaction));
    const snapshots = await Promise.all(
      buildCopyQueries(context, PAIR_COLLECTIONS, 'studentId', studentId).map((query) =>
        transaction.get(query),
      ),
    );
    for (const copy of snapshots.flatMap(({ docs }) => docs)) {
      if (relations?.blockedCompanyIds.includes(String(copy.get('companyId')))) continue;
      transaction.update(copy.ref, {
        studentName: profile?.fullName ?? '',
        studentPhotoKey: profile?.photoKey ?? null,
      });
    }
  });
}

/** Copies the company's current name and logo. A transaction would lock thousands of threads that are in use. */
export async function refreshCompanyFields(context: ServerContext, companyId: string): Promise<void> {
  const reference = context.firestore.doc(`companies/${companyId}`);
  const company = await findDocument(reference, companyIdentitySchema);
  if (company === null) return;

  const fields = { companyName: company.name, companyLogoKey: company.logoKey };
  const queries = buildCopyQueries(context, COMPANY_COPY_COLLECTIONS, 'companyId', companyId);
  await Promise.all(queries.map((query) => updateMatches(query, fields)));

  // A concurrent run for a later change may have written before this one.
  if (!isEqual(await findDocument(reference, companyIdentitySchema), company))
    await refreshCompanyFields(context, companyId);
}
