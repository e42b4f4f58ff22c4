import { afterEach, describe, expect, it, vi } from 'vitest';
import { countDaysUntilDeadline, isPostingOpen } from './posting';

afterEach(() => vi.unstubAllEnvs());

describe.each(['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Auckland'])('on a device in %s', (timeZone) => {
  it.each([
    ['2027-01-14T23:59:59+09:00', true],
    ['2027-01-15T00:00:00+09:00', false],
  ])('isPostingOpen with a deadline of 14 January at %s is %s', (now, expectedResult) => {
    vi.stubEnv('TZ', timeZone);

    expect(isPostingOpen({ status: 'open', deadline: '2027-01-14' }, new Date(now))).toBe(expectedResult);
  });

  it.each([
    ['2027-01-11T00:00:00+09:00', 3],
    ['2027-01-14T23:59:59+09:00', 0],
    ['2027-01-15T00:00:00+09:00', -1],
  ])('countDaysUntilDeadline to 14 January at %s is %d', (now, expectedCount) => {
    vi.stubEnv('TZ', timeZone);

    expect(countDaysUntilDeadline('2027-01-14', new Date(now))).toBe(expectedCount);
  });
});

describe('isPostingOpen without a deadline', () => {
  it.each([
    ['open', true],
    ['closed', false],
    ['draft', false],
  ] as const)('with status %s is %s', (status, expectedResult) => {
    expect(isPostingOpen({ status, deadline: null }, new Date())).toBe(expectedResult);
  });
});
