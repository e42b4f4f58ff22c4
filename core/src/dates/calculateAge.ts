import { splitCalendarDate } from './splitCalendarDate';

/** Full years. In a common year, a 29 February birthday counts from 1 March. */
export function calculateAge(birthDate: string, referenceDate: string): number {
  const yearCount = splitCalendarDate(referenceDate).year - splitCalendarDate(birthDate).year;
  const isBeforeBirthday = referenceDate.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}
