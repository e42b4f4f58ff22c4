import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { millisecondsInMinute } from 'date-fns/constants';
import { isConfirmedMeeting, type Meeting } from './meeting';

export function getEndTime(startsAt: number, durationMinutes: number): number {
  return startsAt + durationMinutes * millisecondsInMinute;
}

/** Whether the time overlaps a confirmed one of `meetings`. Back-to-back meetings do not overlap. */
export function hasTimeClash(
  startsAt: number,
  durationMinutes: number,
  meetings: readonly Meeting[],
): boolean {
  const interval = { start: startsAt, end: getEndTime(startsAt, durationMinutes) };
  return meetings
    .filter(isConfirmedMeeting)
    .some((meeting) => areIntervalsOverlapping(interval, { start: meeting.startsAt, end: meeting.endsAt }));
}

/** The times that the student can still pick. */
export function getOpenTimes(meeting: Meeting, nowMs: number): number[] {
  return meeting.status === 'proposed' ? meeting.proposedTimes.filter((time) => time > nowMs) : [];
}

/** A proposal or a confirmed meeting that has not ended. */
export function isMeetingActive(meeting: Meeting, nowMs: number): boolean {
  return (meeting.status === 'proposed' || meeting.status === 'confirmed') && meeting.endsAt > nowMs;
}
