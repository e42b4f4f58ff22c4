import { z } from 'zod';
import {
  compositeIdSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  storageKeySchema,
} from '../schemas';

export const MAX_EVENT_DESCRIPTION_LENGTH = 2_000;
export const MAX_EVENT_LOCATION_LENGTH = 300;
export const MAX_EVENT_CAPACITY = 1_000;

/** `events/{eventId}`. Only the server writes `reservationCount` and `isCancelled`. */
export const companyEventSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  /** A copy, as is `companyLogoKey`, so that a list reads no companies. The server keeps both current. */
  companyName: z.string(),
  companyLogoKey: storageKeySchema.nullable(),
  title: createRequiredTextSchema(MAX_NAME_LENGTH),
  description: createTextSchema(MAX_EVENT_DESCRIPTION_LENGTH),
  startsAt: instantSchema,
  durationMinutes: z.int().positive(),
  isOnline: z.boolean(),
  /** The address. Empty when `isOnline`: every user reads this document, so the link is in `eventLinks`. */
  location: createTextSchema(MAX_EVENT_LOCATION_LENGTH),
  /** Counts changes of the link, so that one write of this document announces every kind of change. */
  linkRevision: z.int(),
  capacity: z.int().min(1).max(MAX_EVENT_CAPACITY),
  reservationCount: z.int(),
  isCancelled: z.boolean(),
});
export type CompanyEvent = z.output<typeof companyEventSchema>;

/** `eventLinks/{eventId}`. Only its company and those who hold a seat read it. Empty unless `isOnline`. */
export const eventLinkSchema = z.object({ url: createTextSchema(MAX_EVENT_LOCATION_LENGTH) });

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
