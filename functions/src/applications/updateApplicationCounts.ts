import { APPLICATION_STATUSES, type ApplicationOverview, type StatusCounts } from '@engawa/core';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { retryOnContention } from '../runtime/retryOnContention';
import type { ServerContext } from '../runtime/ServerContext';

async function countByStatus({ firestore }: ServerContext, postingId: string): Promise<StatusCounts> {
  const postingQuery = firestore.collection('applications').where('postingId', '==', postingId);
  const entries = await Promise.all(
    APPLICATION_STATUSES.map(async (status) => {
      const snapshot = await postingQuery.where('status', '==', status).count().get();
      return [status, snapshot.data().count];
    }),
  );
  return Object.fromEntries(entries) as StatusCounts;
}

/** Triggers run at least once and in any order, so the counts are recomputed, not incremented. */
export async function updateApplicationCounts(
  context: ServerContext,
  { companyId, postingId }: Pick<ApplicationOverview, 'companyId' | 'postingId'>,
): Promise<void> {
  const reference = context.firestore.doc(`applicationCounts/${companyId}`);
  // A write that changes nothing keeps the document's update time, and would let an older count follow it.
  const countedAt = FieldValue.serverTimestamp();

  await retryOnContention(async () => {
    const { updateTime } = await reference.get();
    const statusCounts = await countByStatus(context, postingId);
    if (updateTime === undefined) {
      await reference.create({ countsByPostingId: { [postingId]: statusCounts }, countedAt });
      return;
    }
    await reference.update(
      new FieldPath('countsByPostingId', postingId),
      statusCounts,
      'countedAt',
      countedAt,
      {
        lastUpdateTime: updateTime,
      },
    );
  });
}
