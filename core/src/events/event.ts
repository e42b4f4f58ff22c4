import { z } from 'zod';
import {
  compositeIdSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
} from '../schemas';

export const MAX_EVENT_DESCRIPTION_LENGTH = 2_000;
export const MAX_EVENT_LOCATION_LENGTH = 300;
export const MAX_EVENT_CAPACITY = 1_000;

/** `events/{eventId}`. Only the server writes `reservationCount` and `isCancelled`. */
export const companyEventSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  title: createRequiredTextSchema(MAX_NAME_LENGTH),
  description: createTextSchema(MAX_EVENT_DESCRIPTION_LENGTH),
  startsAt: instantSchema,
  durationMinutes: z.int().positive(),
  isOnline: z.boolean(),
  /** A link when `isOnline`, otherwise an address. */
  location: createRequiredTextSchema(MAX_EVENT_LOCATION_LENGTH),
  capacity: z.int().min(1).max(MAX_EVENT_CAPACITY),
  reservationCount: z.int(),
  isCancelled: z.boolean(),
});
export type CompanyEvent = z.output<typeof companyEventSchema>;

/** `eventReservations/{eventId}_{studentId}` */
export const eventReservationSchema = z.object({
  id: compositeIdSchema,
  eventId: idSchema,
  companyId: idSchema,
  studentId: idSchema,
  studentName: z.string(),
  studentSchool: z.string(),
  createdAt: instantSchema,
});
export type EventReservation = z.output<typeof eventReservationSchema>;

export function buildReservationId(eventId: string, studentId: string): string {
  return `${eventId}_${studentId}`;
}
