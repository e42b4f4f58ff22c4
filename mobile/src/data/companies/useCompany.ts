import { type Company, companySchema } from '@engawa/core';
import { useLiveDocument } from '../useLiveDocument';
import { type LiveQuery, requireData } from '../useLiveQuery';
import { companyKeys } from './companyKeys';

export function useCompany(companyId: string): LiveQuery<Company> {
  return requireData(
    useLiveDocument({
      queryKey: companyKeys.detail(companyId),
      path: `companies/${companyId}`,
      schema: companySchema,
      isPersisted: true,
    }),
  );
}
