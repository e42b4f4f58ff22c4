import { sumBy } from 'es-toolkit/math';
import { useApplicationCounts } from './useApplicationCounts';

/** The number of the company's applications that nobody has moved on from `submitted`. */
export function useNewApplicationCount(): number {
  const countsByPostingId = useApplicationCounts().data?.countsByPostingId ?? {};
  return sumBy(Object.values(countsByPostingId), ({ submitted }) => submitted);
}
