/** The numbers of a `YYYY-MM-DD` date. `month` counts from 1. */
export function splitCalendarDate(date: string): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}
