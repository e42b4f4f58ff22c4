import { EMPTY_SEARCH_FILTERS, matchCompany, type Posting, type SearchFilters } from '@engawa/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { buildCompany, buildPosting } from '../../support/builders';
import { createTestContext } from '../../support/createTestContext';
import { seedSearchIndex } from '../../support/search';
import { createSearchClient } from './searchClient';

const SEED = 20270114;
const INDEXED_AT = new Date('2027-01-10T12:00:00+09:00');
const TODAY = '2027-01-14';

// A small alphabet makes shared bigrams common. No catalog name contains these characters.
const characterArbitrary = fc.constantFrom('松', '竹', '梅', '桜', '𠮷');
const textArbitrary = fc.string({ unit: characterArbitrary, minLength: 2, maxLength: 6 });
const industryArbitrary = fc.constantFrom('it', 'food');
const jobTypeArbitrary = fc.constantFrom('design', 'sales');
const employmentTypeArbitrary = fc.constantFrom('full_time', 'short_intern', 'part_time');
const prefectureArbitrary = fc.constantFrom('tokyo', 'osaka', 'kyoto', 'aichi', 'nara', 'gifu');

const postingArbitrary = fc.record({
  title: textArbitrary,
  jobType: jobTypeArbitrary,
  employmentType: employmentTypeArbitrary,
  prefecture: prefectureArbitrary,
  status: fc.constantFrom('open', 'open', 'open', 'closed', 'draft'),
  deadline: fc.constantFrom(null, '2027-01-09', '2027-01-13', TODAY, '2027-02-01'),
});
const listingArbitrary = fc.record({
  company: fc.record({
    name: textArbitrary,
    tagline: textArbitrary,
    industry: industryArbitrary,
    createdAt: fc.integer({ min: 1, max: 5 }),
  }),
  postings: fc.array(postingArbitrary, { maxLength: 6 }),
});
const filtersArbitrary = fc.record({
  keyword: fc
    .array(fc.string({ unit: characterArbitrary, minLength: 1, maxLength: 3 }), { maxLength: 2 })
    .map((terms) => terms.join(' ')),
  industry: fc.option(industryArbitrary, { freq: 2 }),
  jobType: fc.option(jobTypeArbitrary, { freq: 2 }),
  employmentType: fc.option(employmentTypeArbitrary, { freq: 2 }),
  prefectures: fc.uniqueArray(prefectureArbitrary, { maxLength: 5 }),
});

const listings = fc.sample(listingArbitrary, { seed: SEED, numRuns: 90 }).map((listing, index) => ({
  company: buildCompany({ ...listing.company, id: `company-${index}` }),
  postings: listing.postings.map((posting) => buildPosting(posting)),
}));

/** Uses nothing of the search code. Returns the IDs of each listed company's matching postings. */
function filterListings({ keyword, industry, jobType, employmentType, prefectures }: SearchFilters) {
  const containsKeyword = (text: string) => keyword.split(' ').every((term) => text.includes(term));
  const isEligible = (posting: Posting) =>
    posting.status === 'open' &&
    (posting.deadline ?? TODAY) >= TODAY &&
    posting.jobType === (jobType ?? posting.jobType) &&
    posting.employmentType === (employmentType ?? posting.employmentType) &&
    (prefectures.length === 0 || prefectures.includes(posting.prefecture));
  const needsPosting = jobType !== null || employmentType !== null || prefectures.length > 0;
  return listings
    .filter(({ company }) => company.industry === (industry ?? company.industry))
    .flatMap(({ company, postings }) => {
      const companyText = `${company.name} ${company.tagline}`;
      const postingIds = postings
        .filter((posting) => isEligible(posting) && containsKeyword(`${companyText} ${posting.title}`))
        .map(({ id }) => id);
      const isListed = postingIds.length > 0 || (!needsPosting && containsKeyword(companyText));
      return isListed ? [[company.id, ...postingIds.sort()].join(' ')] : [];
    });
}

const context = createTestContext();
const client = createSearchClient(context);
context.setNow(`${TODAY}T23:59:59+09:00`);
beforeAll(() => seedSearchIndex(context, listings, INDEXED_AT));
afterAll(client.close);

it('returns, over all pages, what a plain filter over the same postings returns', async () => {
  const property = fc.asyncProperty(filtersArbitrary, async (filters) => {
    const companies = await client.fetchAllPages(filters);

    const results = companies.map((company) => {
      const postingIds = matchCompany(company, filters, context.getNow())!.matchingPostings.map(
        ({ id }) => id,
      );
      return [company.id, ...postingIds.sort()].join(' ');
    });
    expect(results.sort()).toEqual(filterListings(filters).sort());
  });

  await fc.assert(property, { seed: SEED, numRuns: 150, examples: [[EMPTY_SEARCH_FILTERS]] });
});
