import { buildBlockId, ROLES } from '@engawa/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../runtime/ServerContext';

/** Whether either side has blocked the other. */
export async function isPairBlocked(
  { firestore }: ServerContext,
  { companyId, studentId }: { companyId: string; studentId: string },
  transaction?: Transaction,
): Promise<boolean> {
  const references = ROLES.map((side) => firestore.doc(`blocks/${buildBlockId(companyId, studentId, side)}`));
  const snapshots = await (transaction ?? firestore).getAll(...references);
  return snapshots.some((snapshot) => snapshot.exists);
}
