import {
  type BookmarkKind,
  buildBookmarkListPath,
  buildCompanySearchEntry,
  type Company,
  type Posting,
} from '@engawa/core';
import type { ServerContext } from '../../functions/src/runtime/ServerContext';
import {
  buildCompanyIndexFields,
  updateCompanySearchIndex,
} from '../../functions/src/search/updateCompanySearchIndex';
import { generateId } from './builders';
import { createCompany, createPosting } from './creators';

/** A keyword that no other test's companies contain. */
export function generateKeyword() {
  return generateId('k').replace('-', '');
}

/** Creates a company with its postings, and indexes it without waiting for the triggers. */
export async function createListedCompany(
  context: ServerContext,
  overrides: Partial<Company> = {},
  postingOverrides: Partial<Posting>[] = [],
) {
  const company = await createCompany(context, overrides);
  const postings = await Promise.all(
    postingOverrides.map((fields) => createPosting(context, { companyId: company.id, ...fields })),
  );
  await updateCompanySearchIndex(context, company.id);
  return { company, postings };
}

/** Writes only the index documents, as they would be at `indexedAt`. */
export async function seedSearchIndex(
  context: ServerContext,
  listings: { company: Company; postings: Posting[] }[],
  indexedAt: Date,
) {
  const writer = context.firestore.bulkWriter({ throttling: false });
  const writes = listings.map(({ company, postings }) =>
    writer.set(
      context.firestore.doc(`companySearchIndex/${company.id}`),
      buildCompanyIndexFields(buildCompanySearchEntry(company, postings, indexedAt)),
    ),
  );
  await Promise.all([...writes, writer.close()]);
}

/** `targetIds` is oldest first. */
export function createBookmarks(
  context: ServerContext,
  studentId: string,
  kind: BookmarkKind,
  targetIds: string[],
) {
  return context.firestore.doc(buildBookmarkListPath(studentId, kind)).set({ targetIds });
}
