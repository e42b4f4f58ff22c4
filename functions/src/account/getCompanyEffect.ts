import { type CompanyEffect, type User, userSchema } from '@engawa/core';
import type { Transaction } from 'firebase-admin/firestore';
import { listDocuments } from '../runtime/documents';
import type { DatabaseContext } from '../runtime/ServerContext';
import { isActiveMember } from '../staff/isActiveMember';

export async function getCompanyEffect(
  { firestore }: DatabaseContext,
  user: User,
  transaction?: Transaction,
): Promise<CompanyEffect> {
  if (user.companyId === null) return 'none';
  const memberQuery = firestore.collection('users').where('companyId', '==', user.companyId);
  const colleagues = (await listDocuments(memberQuery, userSchema, transaction)).filter(
    ({ id }) => id !== user.id,
  );
  if (colleagues.length === 0) return 'closes_company';

  // A restricted admin cannot open the staff screen, and must still be able to leave.
  const canHandOver = user.isAdmin && isActiveMember(user);
  const successors = colleagues.filter(isActiveMember);
  const needsAdmin = successors.length > 0 && !successors.some(({ isAdmin }) => isAdmin);
  return canHandOver && needsAdmin ? 'handover_required' : 'none';
}
