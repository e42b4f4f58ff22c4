import { buildBlockId, buildReservationId, getErrorReason } from '@engawa/core';
import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { cancelEventReservation } from '../../../functions/src/events/cancelEventReservation';
import { releaseStudentReservations } from '../../../functions/src/events/releaseStudentReservations';
import { reserveEvent } from '../../../functions/src/events/reserveEvent';
import { buildCaller, createTestContext } from '../../support/createTestContext';
import { createCompany, createRecruiter, createStudent } from '../../support/creators';
import { createEvent, createReservation, readSeatCounts } from '../../support/events';

const context = createTestContext();
const companyId = (await createCompany(context)).id;
const student = await createStudent(context);
const otherStudent = await createStudent(context);

function reserveSeat(eventId: string, userId: string | null = student.id) {
  return reserveEvent(context, buildCaller(userId), { eventId });
}

function cancelSeat(eventId: string) {
  return cancelEventReservation(context, buildCaller(student.id), { eventId });
}

describe('reserveEvent', () => {
  it("stores the student's name and school for the company", async () => {
    const event = await createEvent(context, { companyId });

    await reserveSeat(event.id);

    const reservation = await context.firestore
      .doc(`eventReservations/${buildReservationId(event.id, student.id)}`)
      .get();
    expect(reservation.data()).toMatchObject({
      companyId,
      studentName: 'Hana Sato',
      studentSchool: 'Minato University',
    });
  });

  it('gives exactly 10 seats to 50 concurrent students', async () => {
    const event = await createEvent(context, { companyId, capacity: 10 });
    const students = await Promise.all(range(50).map(() => createStudent(context)));

    const outcomes = await Promise.all(
      students.map(({ id }) => reserveSeat(event.id, id).then(() => 'reserved', getErrorReason)),
    );

    expect(countBy(outcomes, String)).toEqual({ reserved: 10, event_full: 40 });
    expect(await readSeatCounts(context, event.id)).toEqual({ reservationCount: 10, documentCount: 10 });
  });

  it.each([1, 10])('takes one seat of %i for concurrent requests of one student', async (capacity) => {
    const event = await createEvent(context, { companyId, capacity });

    await Promise.all(range(5).map(() => reserveSeat(event.id)));

    expect(await readSeatCounts(context, event.id)).toEqual({ reservationCount: 1, documentCount: 1 });
  });

  it.each([
    ['a cancelled event', { isCancelled: true }, 'event_closed'],
    ['an event that has started', { startsAt: Date.now() - 1 }, 'event_closed'],
    ['a full event', { capacity: 2, reservationCount: 2 }, 'event_full'],
  ])('refuses %s', async (_title, overrides, reason) => {
    const event = await createEvent(context, { companyId, ...overrides });

    await expect(reserveSeat(event.id)).rejects.toMatchObject({ reason });
  });

  it('refuses a missing event', async () => {
    await expect(reserveSeat('missing')).rejects.toMatchObject({ reason: 'not_found' });
  });

  it('refuses an event of a suspended company', async () => {
    const event = await createEvent(context, {
      companyId: (await createCompany(context, { status: 'suspended' })).id,
    });

    await expect(reserveSeat(event.id)).rejects.toMatchObject({ reason: 'company_unavailable' });
  });

  it('refuses a student whom the company has blocked', async () => {
    const [event, { id }] = await Promise.all([createEvent(context, { companyId }), createStudent(context)]);
    await context.firestore.doc(`blocks/${buildBlockId(companyId, id, 'recruiter')}`).set({});

    await expect(reserveSeat(event.id, id)).rejects.toMatchObject({ reason: 'blocked' });
  });

  it.each([
    ['a guest', () => Promise.resolve({ id: null }), 'unauthenticated'],
    ['a recruiter', () => createRecruiter(context, { companyId }), 'forbidden'],
    ['a student without a name', () => createStudent(context, { fullName: '' }), 'profile_incomplete'],
  ])('refuses %s', async (_title, createCaller, reason) => {
    const [event, caller] = await Promise.all([createEvent(context, { companyId }), createCaller()]);

    await expect(reserveSeat(event.id, caller.id)).rejects.toMatchObject({ reason });
  });
});

describe('cancelEventReservation', () => {
  it('frees the last seat for another student', async () => {
    const event = await createEvent(context, { companyId, capacity: 1 });
    await createReservation(context, event, student);

    await cancelSeat(event.id);

    await expect(reserveSeat(event.id, otherStudent.id)).resolves.toEqual({});
  });

  it('frees one seat for concurrent requests', async () => {
    const event = await createEvent(context, { companyId });
    await createReservation(context, event, student);
    await createReservation(context, event, otherStudent);

    await Promise.all(range(5).map(() => cancelSeat(event.id)));

    expect(await readSeatCounts(context, event.id)).toEqual({ reservationCount: 1, documentCount: 1 });
  });
});

describe('releaseStudentReservations', () => {
  it("frees that student's seat in every event, and no other seat", async () => {
    const leavingStudent = await createStudent(context);
    const events = await Promise.all(range(2).map(() => createEvent(context, { companyId })));
    await Promise.all(events.map((event) => createReservation(context, event, leavingStudent)));
    await createReservation(context, events[0]!, otherStudent);

    await releaseStudentReservations(context, leavingStudent.id);

    expect(await Promise.all(events.map(({ id }) => readSeatCounts(context, id)))).toEqual([
      { reservationCount: 1, documentCount: 1 },
      { reservationCount: 0, documentCount: 0 },
    ]);
  });
});
