import { eventReservationSchema } from '@engawa/core';
import { listDocuments } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';
import { releaseSeat } from './releaseSeat';

/** Deletes every reservation of the student, past ones included, and frees the seats. Safe to repeat. */
export async function releaseStudentReservations(context: ServerContext, studentId: string): Promise<void> {
  const query = context.firestore.collection('eventReservations').where('studentId', '==', studentId);
  const reservations = await listDocuments(query, eventReservationSchema);
  await Promise.all(reservations.map(({ eventId }) => releaseSeat(context, eventId, studentId)));
}
