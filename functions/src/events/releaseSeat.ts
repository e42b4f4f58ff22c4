import { buildReservationId } from '@engawa/core';
import { FieldValue } from 'firebase-admin/firestore';
import { retryOnContention } from '../runtime/retryOnContention';
import type { ServerContext } from '../runtime/ServerContext';
import { setStudentRelation } from '../students/setStudentRelation';

/** Does nothing when the student has no reservation. */
export function releaseSeat(context: ServerContext, eventId: string, studentId: string): Promise<void> {
  const { firestore } = context;
  const reference = firestore.doc(`eventReservations/${buildReservationId(eventId, studentId)}`);
  return retryOnContention(async () => {
    const snapshot = await reference.get();
    if (!snapshot.exists) return;
    const batch = firestore.batch();
    setStudentRelation(context, batch, {
      studentId,
      field: 'reservedEventIds',
      targetId: eventId,
      isRelated: false,
    });
    // The precondition fails the whole batch when a concurrent call has already released this seat.
    await batch
      .update(firestore.doc(`events/${eventId}`), { reservationCount: FieldValue.increment(-1) })
      .delete(reference, { lastUpdateTime: snapshot.updateTime })
      .commit();
  });
}
