import { DomainError } from '@engawa/core';
import type { CallableHandler } from '../runtime/createCallable';
import { requireRecruiter } from '../runtime/requireCaller';

/** Deleting a missing posting succeeds, so that a retry is harmless. */
export const deletePosting: CallableHandler<'deletePosting'> = async (context, caller, { postingId }) => {
  const { firestore } = context;
  const { companyId } = await requireRecruiter(context, caller);
  const postingReference = firestore.doc(`postings/${postingId}`);
  const applicationQuery = firestore.collection('applications').where('postingId', '==', postingId).limit(1);
  await firestore.runTransaction(async (transaction) => {
    const posting = await transaction.get(postingReference);
    if (!posting.exists) return;
    if (posting.get('companyId') !== companyId) {
      throw new DomainError('forbidden', `posting ${postingId} does not belong to company ${companyId}`);
    }
    if (!(await transaction.get(applicationQuery)).empty) {
      throw new DomainError('posting_has_applications', `posting ${postingId} has applications`);
    }
    transaction.delete(postingReference);
  });
  return {};
};
