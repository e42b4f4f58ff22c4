import { type ApplicationCounts, applicationCountsSchema } from '@engawa/core';
import { useRecruiterSession } from '../auth/useSession';
import { useLiveDocument } from '../useLiveDocument';
import type { LiveQuery } from '../useLiveQuery';
import { applicationKeys } from './applicationKeys';

/** `data` is null until the company's first application. */
export function useApplicationCounts(): LiveQuery<ApplicationCounts | null> {
  const { companyId } = useRecruiterSession();
  return useLiveDocument({
    queryKey: applicationKeys.counts(companyId),
    path: `applicationCounts/${companyId}`,
    schema: applicationCountsSchema,
    isPersisted: true,
  });
}
