import {
  buildReservationId,
  companyEventSchema,
  eventLinkSchema,
  eventReservationSchema,
  idSchema,
  studentRelationsSchema,
} from '@engawa/core';
import { uniq } from 'es-toolkit/array';
import { COMPANIES } from './content/companies';
import { EVENTS } from './content/events';
import type { Seeder } from './Seeder';
import type { ResumesByStudent } from './seedStudents';

const storedEventSchema = companyEventSchema.extend({ eventId: idSchema });

export function seedEvents(seeder: Seeder, resumes: ResumesByStudent): void {
  for (const { id: eventId, companyId, address, attendeeIds, ...event } of EVENTS) {
    seeder.addDocument(`events/${eventId}`, storedEventSchema, {
      eventId,
      companyId,
      companyName: seeder.getText(COMPANIES[companyId].name),
      companyLogoKey: `companies/${companyId}/logo.jpg`,
      title: seeder.getText(event.title),
      description: seeder.getText(event.description),
      startsAt: seeder.getTime(event.startsAt),
      durationMinutes: event.durationMinutes,
      isOnline: address === null,
      location: address ? seeder.getText(address) : '',
      linkRevision: 0,
      capacity: event.capacity,
      reservationCount: attendeeIds.length,
      isCancelled: false,
    });
    seeder.addDocument(`eventLinks/${eventId}`, eventLinkSchema, {
      url: address ? '' : `https://meet.${companyId}.example/${eventId}`,
    });
    for (const [index, studentId] of attendeeIds.entries()) {
      seeder.addDocument(
        `eventReservations/${buildReservationId(eventId, studentId)}`,
        eventReservationSchema,
        {
          eventId,
          companyId,
          studentId,
          studentName: resumes[studentId].fullName,
          studentSchool: resumes[studentId].school,
          createdAt: seeder.getTime({ day: -1 - index, time: '20:00' }),
        },
      );
    }
  }
  for (const studentId of uniq(EVENTS.flatMap(({ attendeeIds }) => attendeeIds))) {
    seeder.addDocument(`studentRelations/${studentId}`, studentRelationsSchema, {
      reservedEventIds: EVENTS.filter(({ attendeeIds }) => attendeeIds.includes(studentId)).map(
        ({ id }) => id,
      ),
    });
  }
}
