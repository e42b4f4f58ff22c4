import { getJapanDate, splitCalendarDate } from '@engawa/core';
import { addHours } from 'date-fns/addHours';
import { subMinutes } from 'date-fns/subMinutes';

/** A clock time in Japan, `day` days from today. A past time of today is `minutesAgo`, whatever the hour. */
export type DemoTime = { day: number; time: string } | { minutesAgo: number };

export function resolveDate(day: number, now: Date): string {
  return getJapanDate(addHours(now, day * 24));
}

export function resolveTime(demoTime: DemoTime, now: Date): Date {
  if ('minutesAgo' in demoTime) return subMinutes(now, demoTime.minutesAgo);
  return new Date(`${resolveDate(demoTime.day, now)}T${demoTime.time}+09:00`);
}

/** The calendar year in which the current school year began. It begins on 1 April. */
export function getSchoolYearStart(now: Date): number {
  const { year, month } = splitCalendarDate(getJapanDate(now));
  return month >= 4 ? year : year - 1;
}
