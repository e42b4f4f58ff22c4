import { companySchema, DomainError, type Pair, type StudentProfile } from '@engawa/core';
import type { Transaction } from 'firebase-admin/firestore';
import { isPairBlocked } from '../account/isPairBlocked';
import { findDocument } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import { findActiveProfile } from '../students/findActiveProfile';

export type PairIds = Pick<Pair, 'companyId' | 'studentId'>;

/** Returns the student's profile. Fails unless both sides are active and neither has blocked the other. */
export async function requireReachablePair(
  context: ServerContext,
  transaction: Transaction,
  { companyId, studentId }: PairIds,
): Promise<StudentProfile> {
  const [company, profile, isBlocked] = await Promise.all([
    findDocument(context.firestore.doc(`companies/${companyId}`), companySchema, transaction),
    findActiveProfile(context, studentId, transaction),
    isPairBlocked(context, { companyId, studentId }, transaction),
  ]);
  if (company?.status !== 'active') {
    throw new DomainError('company_unavailable', `company ${companyId} is not active`);
  }
  if (profile === null) throw new DomainError('student_unavailable', `student ${studentId} is not active`);
  if (isBlocked)
    throw new DomainError('blocked', `company ${companyId} and student ${studentId} are blocked`);
  return profile;
}
