import { type Company, companySchema, DomainError, userSchema } from '@engawa/core';
import { z } from 'zod';
import { listDocuments, requireDocument } from '../runtime/documents';
import type { DatabaseContext } from '../runtime/ServerContext';

export const suspendedUserSchema = userSchema.extend({
  /** The company's suspension is the only cause of `isSuspended`, so reinstating it reinstates this user. */
  isSuspendedWithCompany: z.boolean().default(false),
});
type SuspendedUser = z.output<typeof suspendedUserSchema>;

/** No stricter than the rules, so that a company cannot escape a suspension with a malformed name. */
const companyStatusSchema = companySchema.pick({ status: true }).extend({ name: z.string() });

function buildSuspensionFields(
  isUserSuspended: boolean,
  companyStatus: Company['status'] | null,
): Pick<SuspendedUser, 'isSuspended' | 'isSuspendedWithCompany'> {
  const isCompanySuspended = companyStatus === 'suspended';
  return {
    isSuspended: isUserSuspended || isCompanySuspended,
    isSuspendedWithCompany: !isUserSuspended && isCompanySuspended,
  };
}

/** Returns whether the user is now suspended: a recruiter stays so for as long as their company is. */
export function setUserSuspension(
  { firestore }: DatabaseContext,
  userId: string,
  isUserSuspended: boolean,
): Promise<boolean> {
  const reference = firestore.doc(`users/${userId}`);
  return firestore.runTransaction(async (transaction) => {
    const { role, companyId, deletedAt } = await requireDocument(reference, userSchema, transaction);
    if (deletedAt !== null) throw new DomainError('not_found', `user ${userId} is deleted`);
    const company =
      companyId === null
        ? null
        : await requireDocument(firestore.doc(`companies/${companyId}`), companyStatusSchema, transaction);
    const fields = buildSuspensionFields(isUserSuspended, company?.status ?? null);
    transaction.update(reference, fields);
    if (role === 'recruiter')
      transaction.update(firestore.doc(`recruiters/${userId}`), { isSuspended: isUserSuspended });
    if (isUserSuspended) transaction.delete(firestore.doc(`studentSearchIndex/${userId}`));
    return fields.isSuspended;
  });
}

/** Changes the company and its recruiters' access together, and returns its name. A closure is final. */
export function setCompanyStatus(
  { firestore }: DatabaseContext,
  companyId: string,
  status: Company['status'],
): Promise<string> {
  const reference = firestore.doc(`companies/${companyId}`);
  const memberQuery = firestore.collection('users').where('companyId', '==', companyId);
  return firestore.runTransaction(async (transaction) => {
    const company = await requireDocument(reference, companyStatusSchema, transaction);
    if (company.status === 'closed')
      throw new DomainError('company_unavailable', `company ${companyId} is closed`);
    const members = await listDocuments(memberQuery, suspendedUserSchema, transaction);

    transaction.update(reference, { status });
    for (const { id, isSuspended, isSuspendedWithCompany } of members) {
      const userReference = firestore.doc(`users/${id}`);
      const suspensionFields = buildSuspensionFields(isSuspended && !isSuspendedWithCompany, status);
      if (status === 'closed') {
        const membership = { companyId: null, isAdmin: false };
        transaction.update(userReference, {
          ...suspensionFields,
          ...membership,
          removalReason: 'company_closed',
        });
        transaction.update(firestore.doc(`recruiters/${id}`), membership);
      } else {
        transaction.update(userReference, suspensionFields);
      }
    }
    return company.name;
  });
}
