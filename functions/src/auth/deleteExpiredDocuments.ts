import type { ServerContext } from '../runtime/ServerContext';

const EXPIRING_COLLECTIONS = ['verificationCodes', 'rateLimits', 'invites', 'suspendedPhones'];

/** Only frees storage: every reader of these collections checks the expiry itself. */
export async function deleteExpiredDocuments(context: ServerContext): Promise<void> {
  const { firestore } = context;
  const snapshots = await Promise.all(
    EXPIRING_COLLECTIONS.map((name) =>
      firestore.collection(name).where('expiresAt', '<=', context.getNow()).select().get(),
    ),
  );
  const writer = firestore.bulkWriter();
  // The precondition fails for a document that was renewed meanwhile; any other failure waits for the next run.
  const deletions = Promise.allSettled(
    snapshots
      .flatMap(({ docs }) => docs)
      .map(({ ref, updateTime }) => writer.delete(ref, { lastUpdateTime: updateTime })),
  );
  await writer.close();
  await deletions;
}
