import { companySchema } from '@engawa/core';
import { cancelCompanyEvents } from '../events/cancelCompanyEvents';
import { findDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import { deleteMatches, updateMatches } from './bulkWrites';
import { deleteFiles, listOwnerKeys } from './storedFiles';
import { syncPartyClosures } from './syncPairClosure';

/** The name and logo stay, because students' threads and applications show them. */
async function eraseCompanyPage(
  context: ServerContext,
  companyId: string,
  logoKey: string | null,
): Promise<void> {
  const { firestore } = context;
  await firestore
    .doc(`companies/${companyId}`)
    .update({ tagline: '', intro: '', overview: '', coverKey: null, introVideoKey: null });
  await deleteMatches(
    firestore.collection('postings').where('companyId', '==', companyId).where('status', '==', 'draft'),
  );
  await deleteMatches(firestore.collection('invites').where('companyId', '==', companyId));
  const storageKeys = await listOwnerKeys(context, { type: 'companies', id: companyId });
  await deleteFiles(
    context,
    storageKeys.filter((key) => key !== logoKey),
  );
}

/** Brings everything that a company has open in line with its current status. Safe to repeat. */
export async function applyCompanyStatus(context: ServerContext, companyId: string): Promise<void> {
  const { firestore } = context;
  const company = await findDocument(
    firestore.doc(`companies/${companyId}`),
    companySchema.pick({ status: true, logoKey: true }),
  );
  if (company === null) return;

  if (company.status !== 'active') {
    await updateMatches(
      firestore.collection('postings').where('companyId', '==', companyId).where('status', '==', 'open'),
      { status: 'closed', updatedAt: context.getNow() },
    );
    await cancelCompanyEvents(context, companyId);
  }
  await syncPartyClosures(context, 'companyId', companyId);
  if (company.status === 'closed') await eraseCompanyPage(context, companyId, company.logoKey);
}
