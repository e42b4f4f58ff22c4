import { millisecondsInHour } from 'date-fns/constants';

/** Japan has no daylight saving time, so a fixed offset is exact and needs no time zone data. */
const JAPAN_OFFSET_MS = 9 * millisecondsInHour;

/** The calendar date in Japan at `instant`, as `YYYY-MM-DD`. */
export function getJapanDate(instant: Date | number): string {
  return new Date(Number(instant) + JAPAN_OFFSET_MS).toISOString().slice(0, 10);
}

/** The last millisecond of `calendarDate` in Japan, in epoch milliseconds. */
export function getEndOfJapanDay(calendarDate: string): number {
  return Date.parse(`${calendarDate}T23:59:59.999+09:00`);
}
