import { describe, expect, it } from 'vitest';
import { countRemainingOffers } from './offerQuota';

const quota = { monthlyLimit: 100, month: '2027-01', usedCount: 40 };

describe('countRemainingOffers', () => {
  it('subtracts usedCount until the month ends in Japan', () => {
    expect(countRemainingOffers(quota, new Date('2027-01-31T23:59:59+09:00'))).toBe(60);
  });

  it('restores monthlyLimit when the next month starts in Japan', () => {
    expect(countRemainingOffers(quota, new Date('2027-02-01T00:00:00+09:00'))).toBe(100);
  });

  it('is 0 when monthlyLimit was lowered below usedCount', () => {
    expect(countRemainingOffers({ ...quota, monthlyLimit: 10 }, new Date('2027-01-15'))).toBe(0);
  });
});
