import { type CompanyEvent, eventReservationSchema } from '@engawa/core';
import { forEachAsync } from 'es-toolkit';
import { sendNotification } from '../notifications/sendNotification';
import { listDocuments } from '../runtime/documents';
import type { ServerContext } from '../runtime/ServerContext';

/** A change of `capacity` or `reservationCount` does not concern a student who has a seat. */
const ANNOUNCED_FIELDS = [
  'title',
  'description',
  'startsAt',
  'durationMinutes',
  'isOnline',
  'location',
  'linkRevision',
  'isCancelled',
] as const;
const CONCURRENT_NOTIFICATION_COUNT = 25;

export async function notifyEventChange(
  context: ServerContext,
  before: CompanyEvent,
  after: CompanyEvent,
  triggerEventId: string,
): Promise<void> {
  if (ANNOUNCED_FIELDS.every((field) => before[field] === after[field])) return;
  const query = context.firestore.collection('eventReservations').where('eventId', '==', after.id);
  await forEachAsync(
    await listDocuments(query, eventReservationSchema),
    ({ studentId }) =>
      sendNotification(
        context,
        { studentId },
        {
          kind: 'event',
          eventId: after.id,
          eventTitle: after.title,
          change: after.isCancelled ? 'cancelled' : 'updated',
        },
        triggerEventId,
      ),
    { concurrency: CONCURRENT_NOTIFICATION_COUNT },
  );
}
