import {
  buildReservationId,
  companyEventSchema,
  companySchema,
  countOpenSeats,
  DomainError,
  type eventReservationSchema,
  isEventUpcoming,
  studentProfileSchema,
} from '@engawa/core';
import { isPairBlocked } from '../account/isPairBlocked';
import type { CallableHandler } from '../runtime/createCallable';
import { parseDocument, requireDocument, type StoredFields } from '../runtime/documents';
import { requireStudent } from '../runtime/requireCaller';
import { retryOnContention } from '../runtime/retryOnContention';
import type { ServerContext } from '../runtime/ServerContext';
import { setStudentRelation } from '../students/setStudentRelation';

type NewReservation = Omit<StoredFields<typeof eventReservationSchema>, 'createdAt'>;

async function buildReservation(
  context: ServerContext,
  eventId: string,
  studentId: string,
): Promise<NewReservation> {
  const { firestore } = context;
  const { companyId } = await requireDocument(firestore.doc(`events/${eventId}`), companyEventSchema);
  const [company, profile, isBlocked] = await Promise.all([
    requireDocument(firestore.doc(`companies/${companyId}`), companySchema),
    requireDocument(firestore.doc(`studentProfiles/${studentId}`), studentProfileSchema),
    isPairBlocked(context, { companyId, studentId }),
  ]);
  if (company.status !== 'active') {
    throw new DomainError('company_unavailable', `company ${companyId} has status ${company.status}`);
  }
  if (isBlocked)
    throw new DomainError('blocked', `company ${companyId} and student ${studentId} are blocked`);
  if (!profile.fullName) throw new DomainError('profile_incomplete', `student ${studentId} has no fullName`);
  return { eventId, companyId, studentId, studentName: profile.fullName, studentSchool: profile.school };
}

/** Succeeds without taking a second seat when the student already has one. */
export const reserveEvent: CallableHandler<'reserveEvent'> = async (context, caller, { eventId }) => {
  const { firestore } = context;
  const student = await requireStudent(context, caller);
  const reservation = await buildReservation(context, eventId, student.id);
  const eventReference = firestore.doc(`events/${eventId}`);
  const reservationReference = firestore.doc(`eventReservations/${buildReservationId(eventId, student.id)}`);

  await retryOnContention(async () => {
    // In this order, a seat that the same student has just taken is not mistaken for a full event.
    const eventSnapshot = await eventReference.get();
    if ((await reservationReference.get()).exists) return;

    const now = context.getNow();
    const event = parseDocument(eventSnapshot, companyEventSchema);
    if (event === null || !isEventUpcoming(event, now.getTime())) {
      throw new DomainError('event_closed', `event ${eventId} has started or is cancelled`);
    }
    if (countOpenSeats(event) <= 0) {
      throw new DomainError('event_full', `event ${eventId} has reached capacity ${event.capacity}`);
    }
    const batch = firestore.batch();
    setStudentRelation(context, batch, {
      studentId: student.id,
      field: 'reservedEventIds',
      targetId: eventId,
      isRelated: true,
    });
    await batch
      .update(
        eventReference,
        { reservationCount: event.reservationCount + 1 },
        { lastUpdateTime: eventSnapshot.updateTime },
      )
      .create(reservationReference, { ...reservation, createdAt: now })
      .commit();
  });
  return {};
};
