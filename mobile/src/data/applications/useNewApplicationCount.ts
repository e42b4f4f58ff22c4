import { countNewApplications } from '@engawa/core';
import { useApplicationCounts } from './useApplicationCounts';

/** The badge of the Applications tab. */
export function useNewApplicationCount(): number {
  return countNewApplications(useApplicationCounts().data ?? null);
}
