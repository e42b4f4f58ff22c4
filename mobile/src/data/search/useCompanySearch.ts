import { type CompanyMatch, matchCompany, type SearchFilters } from '@engawa/core';
import { useMemo } from 'react';
import type { PagedListState } from '../../components/PagedList';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../services/useServices';
import { useStudentRelations } from '../students/useStudentRelations';
import { usePagedQuery } from '../usePagedQuery';
import { type CompanyCursor, fetchCompanyPage } from './fetchCompanyPage';
import { searchKeys } from './searchKeys';

/** Each set of filters has its own cache entry, so a late answer never replaces newer results. */
export function useCompanySearch(filters: SearchFilters): PagedListState<CompanyMatch> {
  const { firestore } = useServices().backend;
  const now = useNow();
  const blockedIds = useStudentRelations().data?.blockedCompanyIds;
  const list = usePagedQuery({
    queryKey: searchKeys.results(filters),
    fetchPage: (cursor: CompanyCursor | null) => fetchCompanyPage(firestore, filters, cursor, new Date()),
    getStorageKeys: ({ logoKey, coverKey }) => [logoKey, coverKey],
    isPersisted: filters.keyword === '',
  });
  // Matched again here, because a deadline can pass while a page is cached or on screen.
  const items = useMemo(
    () =>
      list.items
        ?.filter(({ id }) => !blockedIds?.includes(id))
        .flatMap((company) => matchCompany(company, filters, now) ?? []),
    [list.items, blockedIds, filters, now],
  );
  return { ...list, items };
}
