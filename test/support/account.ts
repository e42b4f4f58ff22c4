import { meetingSchema, type Thread } from '@engawa/core';
import { addDays } from 'date-fns';
import type { CollectionReference } from 'firebase-admin/firestore';
import { requireDocument } from '../../functions/src/runtime/documents';
import type { ServerContext } from '../../functions/src/runtime/ServerContext';
import { createMeeting } from './chat';

/** A confirmed meeting, tomorrow. */
export function createUpcomingMeeting(
  context: ServerContext,
  chat: { thread: Thread; recruiter: { id: string } },
  overrides: { location?: string } = {},
) {
  const startsAt = addDays(context.getNow(), 1).getTime();
  return createMeeting(context, chat, { proposedTimes: [startsAt], startsAt, ...overrides });
}

export function readMeeting({ firestore }: ServerContext, meetingId: string) {
  return requireDocument(firestore.doc(`meetings/${meetingId}`), meetingSchema);
}

/** Undefined for a missing document. */
export async function readFields({ firestore }: ServerContext, documentPath: string) {
  return (await firestore.doc(documentPath).get()).data();
}

export async function listReports({ firestore }: ServerContext, reporterId: string) {
  const { docs } = await firestore.collection('abuseReports').where('reporterId', '==', reporterId).get();
  return docs.map((report) => report.data());
}

async function serializeCollection(collection: CollectionReference): Promise<string[]> {
  // listDocuments includes a deleted document that still has subcollections.
  const lines = await Promise.all(
    (await collection.listDocuments()).map(async (reference) => [
      `${reference.path} ${JSON.stringify((await reference.get()).data())}`,
      ...(await Promise.all((await reference.listCollections()).map(serializeCollection))).flat(),
    ]),
  );
  return lines.flat();
}

/** One line for each document in the project, whatever its collection. */
export async function serializeDatabase({ firestore }: ServerContext) {
  return (await Promise.all((await firestore.listCollections()).map(serializeCollection))).flat();
}
