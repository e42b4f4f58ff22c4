import { EMPLOYMENT_TYPES, INDUSTRIES, JOB_TYPES, PREFECTURES, type SearchFilters } from '@engawa/core';
import { range } from 'es-toolkit';
import { getDocsFromServer } from 'firebase/firestore';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { buildCompany, buildPosting } from '../../support/builders';
import { createTestContext } from '../../support/createTestContext';
import { seedSearchIndex } from '../../support/search';
import { createSearchClient } from './searchClient';

vi.mock('firebase/firestore', async (importOriginal) => {
  const firestore = await importOriginal<{ getDocsFromServer: typeof getDocsFromServer }>();
  return { ...firestore, getDocsFromServer: vi.fn(firestore.getDocsFromServer) };
});

const COMPANY_COUNT = 10_000;
const MAX_READ_COUNT = 25;
const SEED_TIMEOUT_MS = 300_000;

const context = createTestContext();
const client = createSearchClient(context);

function buildListing(index: number) {
  const pickValue = <Value>(values: readonly Value[]) => values[index % values.length]!;
  const company = buildCompany({
    id: `company-${index}`,
    name: `${pickValue(['青葉', '水面', '木漏'])}商会${index}`,
    tagline: '',
    industry: pickValue(INDUSTRIES),
  });
  const posting = buildPosting({
    title: '新卒採用',
    jobType: pickValue(JOB_TYPES),
    employmentType: pickValue(EMPLOYMENT_TYPES),
    prefecture: pickValue(PREFECTURES),
  });
  return { company, postings: [posting] };
}

beforeAll(
  () => seedSearchIndex(context, range(COMPANY_COUNT).map(buildListing), new Date()),
  SEED_TIMEOUT_MS,
);
afterAll(client.close);

it.each<Partial<SearchFilters>>([
  {},
  { industry: 'it', employmentType: 'full_time' },
  { keyword: '水面商会' },
  {
    keyword: '青葉 新卒',
    employmentType: 'part_time',
    prefectures: ['tokyo', 'osaka', 'aichi', 'kyoto', 'nara'],
  },
])('fills the first page for %j from one query of at most 25 documents', async (filters) => {
  vi.mocked(getDocsFromServer).mockClear();

  const { items } = await client.fetchPage(filters);

  expect(items).toHaveLength(20);
  expect(getDocsFromServer).toHaveBeenCalledOnce();
  expect(vi.mocked(getDocsFromServer).mock.settledResults[0]!.value.size).toBeLessThanOrEqual(MAX_READ_COUNT);
});
