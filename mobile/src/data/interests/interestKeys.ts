import type { InterestDirection } from '@engawa/core';

export const interestKeys = {
  detail: (interestId: string) => ['interests', 'detail', interestId] as const,
  list: (direction: InterestDirection) => ['interests', 'list', direction] as const,
  pending: () => ['interests', 'pending'] as const,
  offerQuota: (companyId: string) => ['interests', 'offerQuota', companyId] as const,
};
