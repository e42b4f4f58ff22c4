import { buildReservationId, type CompanyEvent, type StudentProfile } from '@engawa/core';
import { addDays } from 'date-fns';
import { FieldValue } from 'firebase-admin/firestore';
import type { ServerContext } from '../../functions/src/runtime/ServerContext';
import { setStudentRelation } from '../../functions/src/students/setStudentRelation';
import { generateId, toStoredFields } from './builders';

/** An event in a week, with 10 free seats. An online event's `location` is stored as its link. */
export async function createEvent(
  context: ServerContext,
  overrides: Partial<CompanyEvent> & { companyId: string },
) {
  const event: CompanyEvent = {
    id: generateId('event'),
    companyName: 'Aoba Robotics',
    companyLogoKey: null,
    title: 'Open office evening',
    description: 'Meet the team over tea.',
    startsAt: addDays(context.getNow(), 7).getTime(),
    durationMinutes: 60,
    isOnline: false,
    location: '1-2-3 Shibuya, Tokyo',
    linkRevision: 0,
    capacity: 10,
    reservationCount: 0,
    isCancelled: false,
    ...overrides,
  };
  const { id, isOnline, location } = event;
  await context.firestore
    .batch()
    .set(
      context.firestore.doc(`events/${id}`),
      toStoredFields({ ...event, eventId: id, location: isOnline ? '' : location }),
    )
    .set(context.firestore.doc(`eventLinks/${id}`), { url: isOnline ? location : '' })
    .commit();
  return event;
}

/** Takes a seat whatever the event's status. */
export async function createReservation(
  context: ServerContext,
  event: CompanyEvent,
  student: StudentProfile,
) {
  const batch = context.firestore.batch();
  batch.set(context.firestore.doc(`eventReservations/${buildReservationId(event.id, student.id)}`), {
    eventId: event.id,
    companyId: event.companyId,
    studentId: student.id,
    studentName: student.fullName,
    studentSchool: student.school,
    createdAt: context.getNow(),
  });
  batch.update(context.firestore.doc(`events/${event.id}`), { reservationCount: FieldValue.increment(1) });
  setStudentRelation(context, batch, {
    studentId: student.id,
    field: 'reservedEventIds',
    targetId: event.id,
    isRelated: true,
  });
  await batch.commit();
}

/** The event's own count, beside the number of its reservation documents. */
export async function readSeatCounts({ firestore }: ServerContext, eventId: string) {
  const event = await firestore.doc(`events/${eventId}`).get();
  const reservations = await firestore.collection('eventReservations').where('eventId', '==', eventId).get();
  return { reservationCount: event.get('reservationCount'), documentCount: reservations.size };
}
