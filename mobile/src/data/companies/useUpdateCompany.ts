import type { CompanyPage, CompanyProfile } from '@engawa/core';
import { doc } from 'firebase/firestore';
import { useServices } from '../../services/useServices';
import { commitWrite } from '../documents';
import { type Action, useAction } from '../useAction';

export type CompanyUpdate = Partial<CompanyPage & CompanyProfile>;

export function useUpdateCompany(companyId: string, onSuccess: () => void): Action<CompanyUpdate> {
  const { backend } = useServices();
  const reference = doc(backend.firestore, `companies/${companyId}`);
  return useAction(
    (fields: CompanyUpdate) => commitWrite(backend, (transaction) => transaction.update(reference, fields)),
    { onSuccess },
  );
}
