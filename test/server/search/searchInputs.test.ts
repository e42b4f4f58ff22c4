import type { SearchFilters } from '@engawa/core';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildCompany } from '../../support/builders';
import { createTestContext } from '../../support/createTestContext';
import { createListedCompany, seedSearchIndex } from '../../support/search';
import { createSearchClient } from './searchClient';

const context = createTestContext();
const client = createSearchClient(context);
afterAll(client.close);

async function searchNames(filters: Partial<SearchFilters>) {
  return (await client.fetchAllPages(filters)).map(({ name }) => name).sort();
}

beforeAll(async () => {
  context.setNow('2027-01-10T12:00:00+09:00');
  const base = { tagline: '', industry: 'retail', prefecture: 'nagano' } as const;
  const sales = { title: '法人担当', jobType: 'sales', prefecture: 'nagano' } as const;
  await Promise.all([
    createListedCompany(context, { ...base, name: 'こもれび食品株式会社' }),
    createListedCompany(context, { ...base, name: 'みなもITラボ' }, [{ ...sales, title: '組込エンジニア' }]),
    createListedCompany(context, { ...base, name: 'Fruit with Café' }),
    createListedCompany(context, { ...base, name: '東京デザイン室' }),
    createListedCompany(context, { ...base, name: '北国デザイン' }),
    createListedCompany(context, { ...base, name: '古都書房', prefecture: 'kyoto' }),
    createListedCompany(context, { ...base, name: '二拠点商事' }, [
      { ...sales, prefecture: 'tokyo', employmentType: 'full_time' },
      { ...sales, prefecture: 'osaka', employmentType: 'short_intern' },
    ]),
    createListedCompany(context, { ...base, name: '締切物産' }, [
      { ...sales, employmentType: 'part_time', deadline: '2027-01-14' },
    ]),
  ]);
});

describe('keywords', () => {
  it.each([
    ['ｴﾝｼﾞﾆｱ', ['みなもITラボ']],
    ['えんじにあ', ['みなもITラボ']],
    ['エンジニア', ['みなもITラボ']],
    ['ＩＴ', ['みなもITラボ']],
    ['it', ['みなもITラボ']],
    ['食品', ['こもれび食品株式会社']],
    ['食', ['こもれび食品株式会社']],
    ['東京　デザイン', ['東京デザイン室']],
    ['cafe', ['Fruit with Café']],
    ['京都', ['古都書房']],
    ['Kyoto', ['古都書房']],
    ['大阪府 インターン', ['二拠点商事']],
    ['`a.b/__c__*[', []],
  ])('%s finds %j', async (keyword, expectedNames) => {
    expect(await searchNames({ keyword })).toEqual(expectedNames);
  });
});

describe('filters', () => {
  it('omits a company whose postings match the filters only separately', async () => {
    expect(await searchNames({ prefectures: ['tokyo'], employmentType: 'short_intern' })).toEqual([]);
  });

  it('lists a company with a matching posting in any selected prefecture', async () => {
    const names = await searchNames({ prefectures: ['tokyo', 'osaka'], employmentType: 'short_intern' });

    expect(names).toEqual(['二拠点商事']);
  });
});

describe('a deadline of 14 January', () => {
  it.each([
    ['2027-01-14T23:59:00+09:00', ['締切物産']],
    ['2027-01-15T00:00:00+09:00', []],
  ])('at %s leaves %j', async (now, expectedNames) => {
    context.setNow(now);

    expect(await searchNames({ employmentType: 'part_time' })).toEqual(expectedNames);
  });
});

describe('paging', () => {
  it('reads past a whole page of companies that have the bigrams but not the word', async () => {
    const companies = [
      ...range(25).map((index) => buildCompany({ id: `a-${index}`, name: '山川 川海' })),
      buildCompany({ id: 'b', name: '山川海' }),
    ];
    await seedSearchIndex(
      context,
      companies.map((company) => ({ company, postings: [] })),
      context.getNow(),
    );

    const { items } = await client.fetchPage({ keyword: '山川海' });

    expect(items.map(({ id }) => id)).toEqual(['b']);
  });
});
