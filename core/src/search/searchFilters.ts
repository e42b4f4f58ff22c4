import type { EmploymentType, Industry, JobType, Prefecture } from '../catalog';

export const MAX_PREFECTURE_FILTER_COUNT = 5;

export interface SearchFilters {
  keyword: string;
  industry: Industry | null;
  jobType: JobType | null;
  employmentType: EmploymentType | null;
  prefectures: Prefecture[];
}

export const EMPTY_SEARCH_FILTERS: SearchFilters = {
  keyword: '',
  industry: null,
  jobType: null,
  employmentType: null,
  prefectures: [],
};

/** Whether a company needs a matching posting to be listed. Industry and keyword can match without one. */
export function hasPostingFilters({ jobType, employmentType, prefectures }: SearchFilters): boolean {
  return jobType !== null || employmentType !== null || prefectures.length > 0;
}

export function hasSearchFilters(filters: SearchFilters): boolean {
  return filters.keyword.trim() !== '' || filters.industry !== null || hasPostingFilters(filters);
}
