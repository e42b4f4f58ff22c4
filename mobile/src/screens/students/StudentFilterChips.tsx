import { MAX_STUDENT_CRITERION_COUNT, MAX_STUDENT_PREFECTURE_COUNT, type StudentFilters } from '@engawa/core';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components/ChipRow';
import { FilterChip } from '../../components/FilterChip';
import { useCatalog } from '../../i18n/useCatalog';

interface StudentFilterChipsProps {
  filters: StudentFilters;
  onChange: (changes: Partial<StudentFilters>) => void;
}

export function StudentFilterChips({ filters, onChange }: StudentFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  return (
    <ChipRow>
      <FilterChip
        label={t('students.filters.gradYear')}
        options={catalog.gradYearOptions}
        selectedValues={compact([filters.gradYear])}
        maxSelectionCount={1}
        onChange={([gradYear = null]) => onChange({ gradYear })}
      />
      <FilterChip
        label={t('students.filters.criteria')}
        options={catalog.criterionOptions}
        selectedValues={filters.criteria}
        maxSelectionCount={MAX_STUDENT_CRITERION_COUNT}
        onChange={(criteria) => onChange({ criteria })}
      />
      <FilterChip
        label={t('students.filters.location')}
        options={catalog.prefectureOptions}
        selectedValues={filters.prefectures}
        maxSelectionCount={MAX_STUDENT_PREFECTURE_COUNT}
        onChange={(prefectures) => onChange({ prefectures })}
      />
      <FilterChip
        label={t('students.filters.jobHuntStatus')}
        options={catalog.jobHuntStatusOptions}
        selectedValues={compact([filters.jobHuntStatus])}
        maxSelectionCount={1}
        onChange={([jobHuntStatus = null]) => onChange({ jobHuntStatus })}
      />
    </ChipRow>
  );
}
