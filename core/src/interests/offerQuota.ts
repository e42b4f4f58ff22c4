import { getJapanDate } from '../dates';
import type { OfferQuota } from './interest';

/** `storedQuota` as it applies at `now`: its use restarts from 0 on the first of each month in Japan. */
export function getCurrentOfferQuota(storedQuota: OfferQuota, now: Date): OfferQuota {
  const month = getJapanDate(now).slice(0, 'YYYY-MM'.length);
  return storedQuota.month === month ? storedQuota : { ...storedQuota, month, usedCount: 0 };
}

export function countRemainingOffers(storedQuota: OfferQuota, now: Date): number {
  const { monthlyLimit, usedCount } = getCurrentOfferQuota(storedQuota, now);
  return Math.max(0, monthlyLimit - usedCount);
}
