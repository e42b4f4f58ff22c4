import type { ServerContext } from '../runtime/ServerContext';

/** Stores the status that `getInterestStatus` already gives to pending interests past `expiresAt`. */
export async function expireInterests(context: ServerContext): Promise<void> {
  const snapshot = await context.firestore
    .collection('interests')
    .where('status', '==', 'pending')
    .where('expiresAt', '<=', context.getNow())
    .select()
    .get();
  const writer = context.firestore.bulkWriter();
  // The precondition fails for an interest that was sent again meanwhile; any other failure waits for the next run.
  const updates = Promise.allSettled(
    snapshot.docs.map(({ ref, updateTime }) =>
      writer.update(ref, { status: 'expired' }, { lastUpdateTime: updateTime }),
    ),
  );
  await writer.close();
  await updates;
}
