import type { PostalAddress } from '@engawa/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../services/useServices';
import { callFunction } from '../callFunction';

/** Unlike an action, a later lookup replaces one that is pending, and only its callbacks run. */
export function usePostalCodeLookup(): UseMutationResult<PostalAddress[], Error, string> {
  const { backend } = useServices();
  return useMutation({
    mutationFn: async (postalCode: string) =>
      (await callFunction(backend, 'lookUpPostalCode', { postalCode })).addresses,
  });
}
