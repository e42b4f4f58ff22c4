import type { StudentFilters } from '@engawa/core';

export const studentKeys = {
  all: ['students'] as const,
  search: (filters: StudentFilters) => [...studentKeys.all, 'search', filters] as const,
  applications: (studentId: string) => [...studentKeys.all, 'applications', studentId] as const,
  relations: (studentId: string | null) => [...studentKeys.all, 'relations', studentId] as const,
  view: (studentId: string) => [...studentKeys.all, 'view', studentId] as const,
};
