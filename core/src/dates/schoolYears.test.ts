import { expect, it } from 'vitest';
import { calculateGraduationYear } from './schoolYears';

it.each([
  ['2005-01-01', 2027],
  ['2005-04-01', 2027],
  ['2005-04-02', 2028],
  ['2005-12-31', 2028],
])('has someone born on %s graduate in %i', (birthDate, expectedYear) => {
  expect(calculateGraduationYear(birthDate)).toBe(expectedYear);
});
