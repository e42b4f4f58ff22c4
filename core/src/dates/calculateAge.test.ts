import { expect, it } from 'vitest';
import { calculateAge } from './calculateAge';

it.each([
  ['2005-04-01', '2026-03-31', 20],
  ['2005-04-01', '2026-04-01', 21],
  ['2000-02-29', '2026-02-28', 25],
  ['2000-02-29', '2026-03-01', 26],
  ['2000-02-29', '2028-02-29', 28],
])('gives someone born on %s, as of %s, the age %i', (birthDate, referenceDate, expectedAge) => {
  expect(calculateAge(birthDate, referenceDate)).toBe(expectedAge);
});
