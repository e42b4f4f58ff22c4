import {
  EMPTY_STUDENT_FILTERS,
  type StudentCursor,
  type StudentFilters,
  type StudentSummary,
} from '@engawa/core';
import { isEqual } from 'es-toolkit/predicate';
import type { PagedListState } from '../../components/PagedList';
import { useServices } from '../../services/useServices';
import type { Backend } from '../backend';
import { callFunction } from '../callFunction';
import { type ItemPage, usePagedQuery } from '../usePagedQuery';
import { studentKeys } from './studentKeys';

/** Skips the pages that blocks or the keyword recheck have emptied, which would read as no results. */
async function fetchStudentPage(
  backend: Backend,
  filters: StudentFilters,
  cursor: StudentCursor | null,
): Promise<ItemPage<StudentSummary, StudentCursor>> {
  const { students, nextCursor } = await callFunction(backend, 'searchStudents', { filters, cursor });
  if (students.length === 0 && nextCursor !== null) return fetchStudentPage(backend, filters, nextCursor);
  return { items: students, nextCursor };
}

export function useStudentSearch(filters: StudentFilters): PagedListState<StudentSummary> {
  const { backend } = useServices();
  return usePagedQuery<StudentSummary, StudentCursor>({
    queryKey: studentKeys.search(filters),
    fetchPage: (cursor) => fetchStudentPage(backend, filters, cursor),
    getStorageKeys: ({ photoKey }) => [photoKey],
    isPersisted: isEqual(filters, EMPTY_STUDENT_FILTERS),
  });
}
