import { pick } from 'es-toolkit/object';
import type { z } from 'zod';
import { type Company, companySchema } from '../companies';
import { isPostingOpen, type Posting, postingSchema } from '../postings';

export const postingSummarySchema = postingSchema.pick({
  id: true,
  status: true,
  title: true,
  jobType: true,
  employmentType: true,
  prefecture: true,
  deadline: true,
  exclusive: true,
});
export type PostingSummary = z.output<typeof postingSummarySchema>;

const companySummarySchema = companySchema.pick({
  id: true,
  name: true,
  tagline: true,
  logoKey: true,
  coverKey: true,
  industry: true,
  prefecture: true,
  employees: true,
  replyTimeDays: true,
  createdAt: true,
});

/** `companySearchIndex/{companyId}`, without the fields that only queries use. */
export const companySearchEntrySchema = companySummarySchema.extend({
  /** Open when the entry was written, newest first. A deadline may have passed since. */
  postings: postingSummarySchema.array(),
});
export type CompanySearchEntry = z.output<typeof companySearchEntrySchema>;

/** Keeps an index document far below Firestore's 1 MB and 40,000 index entries. */
const MAX_INDEXED_POSTING_COUNT = 200;

export function buildCompanySearchEntry(
  company: Company,
  postings: readonly Posting[],
  now: Date,
): CompanySearchEntry {
  return {
    ...pick(company, companySummarySchema.keyof().options),
    postings: postings
      .filter((posting) => isPostingOpen(posting, now))
      .sort((first, second) => second.createdAt - first.createdAt)
      .slice(0, MAX_INDEXED_POSTING_COUNT)
      .map((posting) => pick(posting, postingSummarySchema.keyof().options)),
  };
}
