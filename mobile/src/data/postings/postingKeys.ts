import type { PostingStatus } from '@engawa/core';

export const postingKeys = {
  detail: (postingId: string) => ['postings', 'detail', postingId] as const,
  byCompany: (companyId: string) => ['postings', 'company', companyId] as const,
  byStatus: (companyId: string, status: PostingStatus) => ['postings', 'status', companyId, status] as const,
};
