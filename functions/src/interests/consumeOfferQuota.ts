import { countRemainingOffers, DomainError, getCurrentOfferQuota, offerQuotaSchema } from '@engawa/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../runtime/ServerContext';

/**
 * Counts one offer when `transaction` commits, or fails with `offer_limit_reached`. Colleagues contend for
 * the quota, so it is read without a lock and written with a precondition: run it in `retryOnContention`.
 */
export async function consumeOfferQuota(
  context: ServerContext,
  transaction: Transaction,
  companyId: string,
): Promise<void> {
  const snapshot = await context.firestore.doc(`offerQuotas/${companyId}`).get();
  const now = context.getNow();
  const quota = getCurrentOfferQuota(offerQuotaSchema.parse(snapshot.data() ?? {}), now);
  if (countRemainingOffers(quota, now) === 0) {
    throw new DomainError(
      'offer_limit_reached',
      `company ${companyId} reached monthlyLimit ${quota.monthlyLimit} in ${quota.month}`,
    );
  }

  const fields = { month: quota.month, usedCount: quota.usedCount + 1 };
  if (snapshot.exists) transaction.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
  else transaction.create(snapshot.ref, fields);
}
