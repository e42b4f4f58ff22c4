import { expect, it } from 'vitest';
import { formatEraYear } from './formatEraYear';

it.each([
  ['1989-01-07', '昭和64年'],
  ['1989-01-08', '平成元年'],
  ['2005-04-01', '平成17年'],
  ['2019-04-30', '平成31年'],
  ['2019-05-01', '令和元年'],
  ['2028-03-01', '令和10年'],
])('formats %s as %s', (date, expectedYear) => {
  expect(formatEraYear(date)).toBe(expectedYear);
});
