import {
  EMPLOYMENT_TYPE_KEYWORDS,
  getPrefectureKeywords,
  INDUSTRY_KEYWORDS,
  JOB_TYPE_KEYWORDS,
} from './catalogKeywords';
import type { CompanySearchEntry, PostingSummary } from './companySearchEntry';

export function listCompanyTexts({ name, tagline, industry, prefecture }: CompanySearchEntry): string[] {
  return [name, tagline, INDUSTRY_KEYWORDS[industry], getPrefectureKeywords(prefecture)];
}

/** Leaves out the description, whose keys would make a page of results about 1.5 MB. */
export function listPostingTexts({ title, jobType, employmentType, prefecture }: PostingSummary): string[] {
  return [
    title,
    JOB_TYPE_KEYWORDS[jobType],
    EMPLOYMENT_TYPE_KEYWORDS[employmentType],
    getPrefectureKeywords(prefecture),
  ];
}
