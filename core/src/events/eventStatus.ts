import { getEndTime } from '../meetings';
import type { CompanyEvent } from './event';

export type EventStatus = 'open' | 'full' | 'started' | 'ended' | 'cancelled';

export function countOpenSeats({ capacity, reservationCount }: CompanyEvent): number {
  return capacity - reservationCount;
}

export function getEventStatus(event: CompanyEvent, nowMs: number): EventStatus {
  if (event.isCancelled) return 'cancelled';
  if (nowMs >= getEndTime(event.startsAt, event.durationMinutes)) return 'ended';
  if (nowMs >= event.startsAt) return 'started';
  return countOpenSeats(event) > 0 ? 'open' : 'full';
}

/** Until it starts, an event can be edited, cancelled and reserved. */
export function isEventUpcoming(event: CompanyEvent, nowMs: number): boolean {
  return !event.isCancelled && nowMs < event.startsAt;
}
