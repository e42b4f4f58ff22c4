import { MAX_PREFECTURE_FILTER_COUNT } from '@engawa/core';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components/ChipRow';
import { FilterChip } from '../../components/FilterChip';
import { useCatalog } from '../../i18n/useCatalog';
import { updateSearchFilters, useSearchFilterStore } from '../../stores/searchFilterStore';

export function SearchFilterChips(): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const filters = useSearchFilterStore((state) => state.filters);
  return (
    <ChipRow>
      <FilterChip
        label={t('search.industry')}
        options={catalog.industryOptions}
        maxSelectionCount={1}
        selectedValues={compact([filters.industry])}
        onChange={([industry = null]) => updateSearchFilters({ industry })}
      />
      <FilterChip
        label={t('search.employmentType')}
        options={catalog.employmentTypeOptions}
        maxSelectionCount={1}
        selectedValues={compact([filters.employmentType])}
        onChange={([employmentType = null]) => updateSearchFilters({ employmentType })}
      />
      <FilterChip
        label={t('search.jobType')}
        options={catalog.jobTypeOptions}
        maxSelectionCount={1}
        selectedValues={compact([filters.jobType])}
        onChange={([jobType = null]) => updateSearchFilters({ jobType })}
      />
      <FilterChip
        label={t('search.location')}
        options={catalog.prefectureOptions}
        maxSelectionCount={MAX_PREFECTURE_FILTER_COUNT}
        selectedValues={filters.prefectures}
        onChange={(prefectures) => updateSearchFilters({ prefectures })}
      />
    </ChipRow>
  );
}
