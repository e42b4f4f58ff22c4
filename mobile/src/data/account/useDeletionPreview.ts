import type { CallableResponse } from '@engawa/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services/useServices';
import { callFunction } from '../callFunction';
import { accountKeys } from './accountKeys';

export type DeletionPreview = CallableResponse<'previewAccountDeletion'>;

/** Never cached: it changes when a colleague joins, leaves or becomes an admin. */
export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  const { backend } = useServices();
  return useQuery({
    queryKey: accountKeys.deletionPreview,
    queryFn: () => callFunction(backend, 'previewAccountDeletion', {}),
    gcTime: 0,
  });
}
