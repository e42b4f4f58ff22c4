import type { PostingStatus } from '@engawa/core';

export const postingKeys = {
  detail: (postingId: string) => ['postings', 'detail', postingId] as const,
  published: (companyId: string) => ['postings', 'published', companyId] as const,
  newestPublished: (companyId: string) => ['postings', 'newestPublished', companyId] as const,
  byStatus: (companyId: string, status: PostingStatus) => ['postings', 'status', companyId, status] as const,
};
