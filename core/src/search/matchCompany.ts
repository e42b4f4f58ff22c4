import { isPostingOpen } from '../postings';
import { matchesKeyword } from '../text';
import { shortenPrefectureNames } from './catalogKeywords';
import type { CompanySearchEntry, PostingSummary } from './companySearchEntry';
import { listCompanyTexts, listPostingTexts } from './searchableText';
import { hasPostingFilters, type SearchFilters } from './searchFilters';

export interface CompanyMatch {
  company: CompanySearchEntry;
  openPostings: PostingSummary[];
  /** The open postings that satisfy every filter. */
  matchingPostings: PostingSummary[];
}

function matchesPostingFilters(posting: PostingSummary, filters: SearchFilters): boolean {
  return (
    (filters.jobType === null || filters.jobType === posting.jobType) &&
    (filters.employmentType === null || filters.employmentType === posting.employmentType) &&
    (filters.prefectures.length === 0 || filters.prefectures.includes(posting.prefecture))
  );
}

/** Decides what index keys cannot: whole terms, all on one posting, and deadlines at `now`. */
export function matchCompany(
  company: CompanySearchEntry,
  filters: SearchFilters,
  now: Date,
): CompanyMatch | null {
  if (filters.industry !== null && filters.industry !== company.industry) return null;
  const keyword = shortenPrefectureNames(filters.keyword);
  const companyTexts = listCompanyTexts(company);
  const openPostings = company.postings.filter((posting) => isPostingOpen(posting, now));
  const matchingPostings = openPostings.filter(
    (posting) =>
      matchesPostingFilters(posting, filters) &&
      matchesKeyword([...companyTexts, ...listPostingTexts(posting)], keyword),
  );
  const isListed =
    matchingPostings.length > 0 || (!hasPostingFilters(filters) && matchesKeyword(companyTexts, keyword));
  return isListed ? { company, openPostings, matchingPostings } : null;
}
