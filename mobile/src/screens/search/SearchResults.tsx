import { hasSearchFilters } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useBookmarkedIds } from '../../data/search/useBookmarks';
import { useCompanySearch } from '../../data/search/useCompanySearch';
import { clearSearchFilters, useSearchFilterStore } from '../../stores/searchFilterStore';
import { CompanyCard } from './CompanyCard';

export function SearchResults(): ReactElement {
  const { t } = useTranslation();
  const filters = useSearchFilterStore((state) => state.filters);
  const list = useCompanySearch(filters);
  // Holds the listener that the cards share, which would otherwise restart with each new list.
  useBookmarkedIds('company');
  const isFiltered = hasSearchFilters(filters);
  const empty = isFiltered ? (
    <EmptyState
      icon="search"
      title={t('search.noMatches')}
      message={t('search.noMatchesHint')}
      action={{ label: t('search.clearFilters'), onPress: clearSearchFilters }}
    />
  ) : (
    <EmptyState
      icon="business"
      title={t('search.noCompanies')}
      message={t('search.noCompaniesHint')}
      action={{ label: t('search.refresh'), icon: 'refresh', onPress: () => void list.refetch() }}
    />
  );
  return (
    <PagedList
      // New filters start a new list, scrolled to its top.
      key={JSON.stringify(filters)}
      list={list}
      keyExtractor={({ company }) => company.id}
      renderItem={(match) => <CompanyCard match={match} isFiltered={isFiltered} />}
      skeleton="cover"
      empty={empty}
    />
  );
}
