import { buildReservationId } from '@engawa/core';
import { FieldValue } from 'firebase-admin/firestore';
import { retryOnContention } from '../runtime/retryOnContention';
import type { ServerContext } from '../runtime/ServerContext';

/** Does nothing when the student has no reservation. */
export function releaseSeat({ firestore }: ServerContext, eventId: string, studentId: string): Promise<void> {
  const reference = firestore.doc(`eventReservations/${buildReservationId(eventId, studentId)}`);
  return retryOnContention(async () => {
    const snapshot = await reference.get();
    if (!snapshot.exists) return;
    // The precondition fails the whole batch when a concurrent call has already released this seat.
    await firestore
      .batch()
      .update(firestore.doc(`events/${eventId}`), { reservationCount: FieldValue.increment(-1) })
      .delete(reference, { lastUpdateTime: snapshot.updateTime })
      .commit();
  });
}
