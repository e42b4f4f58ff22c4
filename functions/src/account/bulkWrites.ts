import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** Unlike a batch, it has no size limit. It rejects when any write fails, so that its caller is retried. */
export async function updateDocuments(
  snapshots: QueryDocumentSnapshot[],
  fields: DocumentData,
): Promise<void> {
  const writer = snapshots[0]?.ref.firestore.bulkWriter();
  if (writer) await Promise.all([...snapshots.map(({ ref }) => writer.update(ref, fields)), writer.close()]);
}

export async function updateMatches(query: Query, fields: DocumentData): Promise<void> {
  await updateDocuments((await query.select().get()).docs, fields);
}

export async function deleteMatches(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  const writer = query.firestore.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}
