import { splitCalendarDate } from './splitCalendarDate';

const AGE_AT_GRADUATION = 22;

/** Of a four-year degree with no gap. A school year's pupils are born from 2 April to the next 1 April. */
export function calculateGraduationYear(birthDate: string): number {
  const { year } = splitCalendarDate(birthDate);
  return year + AGE_AT_GRADUATION + (birthDate > `${year}-04-01` ? 1 : 0);
}
