import type { EmploymentType, JobType, Prefecture } from '../catalog';
import { buildKeywordIndexKeys, buildKeywordQueryKeys, buildSearchKeyMap } from '../text';
import { shortenPrefectureNames } from './catalogKeywords';
import type { CompanySearchEntry, PostingSummary } from './companySearchEntry';
import { listCompanyTexts, listPostingTexts } from './searchableText';
import { hasPostingFilters, type SearchFilters } from './searchFilters';

/** One key for the three filters together, so that they hold on the same posting. Null matches any value. */
function buildPostingKey(
  jobType: JobType | null,
  employmentType: EmploymentType | null,
  prefecture: Prefecture | null,
): string {
  return ['p', jobType ?? 'any', employmentType ?? 'any', prefecture ?? 'any'].join('_');
}

function listPostingKeys(posting: PostingSummary): string[] {
  return [posting.jobType, null].flatMap((jobType) =>
    [posting.employmentType, null].flatMap((employmentType) =>
      [posting.prefecture, null].map((prefecture) => buildPostingKey(jobType, employmentType, prefecture)),
    ),
  );
}

export function buildCompanySearchKeys(entry: CompanySearchEntry): Record<string, true> {
  return buildSearchKeyMap([
    `i_${entry.industry}`,
    ...entry.postings.flatMap(listPostingKeys),
    ...buildKeywordIndexKeys([...listCompanyTexts(entry), ...entry.postings.flatMap(listPostingTexts)]),
  ]);
}

/** A candidate has all the keys of at least one group. There is no group when nothing is filtered. */
export function buildCompanyQueryKeyGroups(filters: SearchFilters): string[][] {
  const { keyword, industry, jobType, employmentType, prefectures } = filters;
  const companyKeys = buildKeywordQueryKeys(shortenPrefectureNames(keyword));
  if (industry !== null) companyKeys.push(`i_${industry}`);
  if (!hasPostingFilters(filters)) return companyKeys.length > 0 ? [companyKeys] : [];
  return (prefectures.length > 0 ? prefectures : [null]).map((prefecture) => [
    ...companyKeys,
    buildPostingKey(jobType, employmentType, prefecture),
  ]);
}
