import {
  EMPLOYMENT_TYPES,
  type EmploymentType,
  getPrefectureName,
  INDUSTRIES,
  type Industry,
  JOB_HUNT_STATUSES,
  JOB_TYPES,
  type JobHuntStatus,
  type JobType,
  type Prefecture,
  PREFECTURES_BY_REGION,
  REGIONS,
  SUGGESTED_CRITERIA,
  type SuggestedCriterion,
} from '@engawa/core';
import { range } from 'es-toolkit/math';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from './useLanguage';

const SELECTABLE_GRAD_YEAR_COUNT = 10;
const PAST_GRAD_YEAR_COUNT = 3;

interface CatalogOption<Value> {
  value: Value;
  label: string;
  group?: string;
}

interface Catalog {
  industryOptions: CatalogOption<Industry>[];
  jobTypeOptions: CatalogOption<JobType>[];
  employmentTypeOptions: CatalogOption<EmploymentType>[];
  prefectureOptions: CatalogOption<Prefecture>[];
  jobHuntStatusOptions: CatalogOption<JobHuntStatus>[];
  criterionOptions: CatalogOption<SuggestedCriterion>[];
  gradYearOptions: CatalogOption<number>[];
  getPrefectureLabel: (prefecture: Prefecture) => string;
  /** Translates a suggested criterion, and returns a student's own as it is. */
  getCriterionLabel: (criterion: string) => string;
}

/** The fixed lists as options. For a single label, use `t('catalog.industry.it')` and the like. */
export function useCatalog(): Catalog {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => {
    const firstGradYear = new Date().getFullYear() - PAST_GRAD_YEAR_COUNT;
    const criterionOptions = SUGGESTED_CRITERIA.map((value) => ({
      value,
      label: t(`catalog.criterion.${value}`),
    }));
    return {
      industryOptions: INDUSTRIES.map((value) => ({ value, label: t(`catalog.industry.${value}`) })),
      jobTypeOptions: JOB_TYPES.map((value) => ({ value, label: t(`catalog.jobType.${value}`) })),
      employmentTypeOptions: EMPLOYMENT_TYPES.map((value) => ({
        value,
        label: t(`catalog.employmentType.${value}`),
      })),
      prefectureOptions: REGIONS.flatMap((region) =>
        PREFECTURES_BY_REGION[region].map((value) => ({
          value,
          label: getPrefectureName(value, language),
          group: t(`catalog.region.${region}`),
        })),
      ),
      jobHuntStatusOptions: JOB_HUNT_STATUSES.map((value) => ({
        value,
        label: t(`catalog.jobHuntStatus.${value}`),
      })),
      criterionOptions,
      gradYearOptions: range(firstGradYear, firstGradYear + SELECTABLE_GRAD_YEAR_COUNT).map((year) => ({
        value: year,
        label: t('catalog.gradYear', { year }),
      })),
      getPrefectureLabel: (prefecture) => getPrefectureName(prefecture, language),
      getCriterionLabel: (criterion) =>
        criterionOptions.find(({ value }) => value === criterion)?.label ?? criterion,
    };
  }, [language, t]);
}
