import type { CompanyNames } from '@engawa/core';
import { useMyApplications } from '../applications/useMyApplications';
import { useStoredEntrySheetList } from '../entrySheets/useEntrySheets';
import { useStudentProfile } from '../resume/useStudentProfile';

/** The names to check an answer against when `companyName` will read it. */
export function useCompanyNames(companyName: string): CompanyNames {
  const entrySheets = useStoredEntrySheetList().items ?? [];
  const applications = useMyApplications().items ?? [];
  const workHistory = useStudentProfile().data?.workHistory ?? [];
  return {
    expectedNames: [companyName, ...workHistory.map(({ employer }) => employer)],
    knownNames: [...entrySheets, ...applications].map((source) => source.companyName),
  };
}
