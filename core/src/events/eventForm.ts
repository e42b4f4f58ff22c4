import { z } from 'zod';
import { createNormalizedSchema, createRequiredTextSchema } from '../schemas';
import {
  type CompanyEvent,
  companyEventSchema,
  MAX_EVENT_CAPACITY,
  MAX_EVENT_LOCATION_LENGTH,
} from './event';

export const EVENT_DURATIONS_MINUTES = [30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480];

const editableFieldsSchema = companyEventSchema
  .pick({
    title: true,
    description: true,
    startsAt: true,
    durationMinutes: true,
    isOnline: true,
    capacity: true,
  })
  .extend({
    /** A link when `isOnline`, otherwise an address. */
    location: createRequiredTextSchema(MAX_EVENT_LOCATION_LENGTH),
  });
export type EventFields = z.output<typeof editableFieldsSchema>;
export type EventFormValues = Omit<EventFields, 'capacity'> & { capacity: string };

/** Accepts full-width digits, a thousands separator and a unit, as in `２０名`. */
function parseCapacity(input: string): number | null {
  const digits = /^(\d+|\d,\d{3}) ?[名人席]?$/.exec(input.normalize('NFKC').trim())?.[1];
  return digits === undefined ? null : Number(digits.replace(',', ''));
}

/** Seats that are already reserved cannot be taken away. */
export function getMinCapacity(event: CompanyEvent | undefined): number {
  return Math.max(1, event?.reservationCount ?? 0);
}

export function createEventFormSchema(
  minCapacity: number,
  nowMs: number,
): z.ZodType<EventFields, EventFormValues> {
  return editableFieldsSchema.extend({
    startsAt: z.number().gt(nowMs, 'past_date'),
    capacity: createNormalizedSchema(parseCapacity, 'number').pipe(
      z.number().min(minCapacity).max(MAX_EVENT_CAPACITY),
    ),
  });
}

export function buildEventFormValues(event: CompanyEvent, location: string): EventFormValues {
  const { title, description, startsAt, durationMinutes, isOnline } = event;
  return {
    title,
    description,
    startsAt,
    durationMinutes,
    isOnline,
    location,
    capacity: String(event.capacity),
  };
}
