import { MAX_PREFECTURE_FILTER_COUNT } from '@engawa/core';
import { compact, partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components/ChipRow';
import { FilterChip } from '../../components/FilterChip';
import type { SelectOption } from '../../components/OptionSheet';
import { useCatalog } from '../../i18n/useCatalog';
import { updateSearchFilters, useSearchFilterStore } from '../../stores/searchFilterStore';

const CHIP_NAMES = ['industry', 'jobType', 'location', 'employmentType'] as const;
type ChipName = (typeof CHIP_NAMES)[number];

export function SearchFilterChips(): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const filters = useSearchFilterStore((state) => state.filters);

  function renderChip(name: ChipName): ReactElement {
    if (name === 'location') {
      return (
        <FilterChip
          key={name}
          label={t('search.location')}
          options={catalog.prefectureOptions}
          maxSelectionCount={MAX_PREFECTURE_FILTER_COUNT}
          selectedValues={filters.prefectures}
          onChange={(prefectures) => updateSearchFilters({ prefectures })}
        />
      );
    }
    const options: SelectOption<string>[] = catalog[`${name}Options`];
    return (
      <FilterChip
        key={name}
        label={t(`search.${name}`)}
        options={options}
        maxSelectionCount={1}
        selectedValues={compact([filters[name]])}
        onChange={([value = null]) => updateSearchFilters({ [name]: value })}
      />
    );
  }

  // A chosen filter moves to the front, and the key scrolls the row back to it. Location stays in place,
  // because its sheet remains open for further choices and a new key would close it.
  const [leadingNames, otherNames] = partition(
    CHIP_NAMES,
    (name) => name !== 'location' && filters[name] !== null,
  );
  return <ChipRow key={leadingNames.join()}>{[...leadingNames, ...otherNames].map(renderChip)}</ChipRow>;
}
