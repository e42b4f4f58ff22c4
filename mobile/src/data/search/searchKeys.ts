import type { BookmarkKind, SearchFilters } from '@engawa/core';

export const searchKeys = {
  results: (filters: SearchFilters) => ['search', 'results', filters] as const,
  entry: (companyId: string) => ['search', 'entry', companyId] as const,
  bookmarkedIds: (kind: BookmarkKind) => ['search', 'bookmarkedIds', kind] as const,
  bookmarks: (kind: BookmarkKind) => ['search', 'bookmarks', kind] as const,
  bookmarkedPosting: (postingId: string) => ['search', 'bookmarkedPosting', postingId] as const,
};
