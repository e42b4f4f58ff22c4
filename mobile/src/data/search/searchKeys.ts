import type { SearchFilters } from '@engawa/core';

export const searchKeys = {
  results: (filters: SearchFilters) => ['search', 'results', filters] as const,
  entry: (companyId: string) => ['search', 'entry', companyId] as const,
  bookmarks: (studentId: string | null) => ['search', 'bookmarks', studentId] as const,
  bookmarkedPosting: (postingId: string) => ['search', 'bookmarkedPosting', postingId] as const,
};
