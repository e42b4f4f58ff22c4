import { usePendingInterests } from './usePendingInterests';

/** The badge of the Offers tab or the Students tab. 0 for a guest. */
export function usePendingInterestCount(): number {
  return usePendingInterests().data?.length ?? 0;
}
