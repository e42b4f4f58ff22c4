import { type CompanySearchEntry, companySearchEntrySchema } from '@engawa/core';
import { useLiveDocument } from '../useLiveDocument';
import type { LiveQuery } from '../useLiveQuery';
import { searchKeys } from './searchKeys';

/** A company's card and open postings in one read. `data` is null for a company that is not listed. */
export function useCompanySearchEntry(companyId: string): LiveQuery<CompanySearchEntry | null> {
  return useLiveDocument({
    queryKey: searchKeys.entry(companyId),
    path: `companySearchIndex/${companyId}`,
    schema: companySearchEntrySchema,
    isPersisted: true,
  });
}
