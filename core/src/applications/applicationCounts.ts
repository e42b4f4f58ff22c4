import { orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { idSchema } from '../schemas';
import { APPLICATION_STATUSES } from './application';

const statusCountsSchema = z.record(z.enum(APPLICATION_STATUSES), z.int());
export type StatusCounts = z.output<typeof statusCountsSchema>;

export const EMPTY_STATUS_COUNTS: StatusCounts = {
  submitted: 0,
  reviewing: 0,
  interview: 0,
  offer: 0,
  rejected: 0,
  withdrawn: 0,
};

/** `applicationCounts/{companyId}`. One read gives the tab badge and the counts of every posting. */
export const applicationCountsSchema = z.object({
  countsByPostingId: z.record(idSchema, statusCountsSchema),
});
export type ApplicationCounts = z.output<typeof applicationCountsSchema>;

export function sumStatusCounts(statusCounts: StatusCounts): number {
  return APPLICATION_STATUSES.reduce((sum, status) => sum + statusCounts[status], 0);
}

/** `counts` is null until the company's first application. */
export function getStatusCounts(counts: ApplicationCounts | null, postingId: string): StatusCounts {
  return counts?.countsByPostingId[postingId] ?? EMPTY_STATUS_COUNTS;
}

/** The number of the company's applications that nobody has moved on from `submitted`. */
export function countNewApplications(counts: ApplicationCounts | null): number {
  return sumBy(Object.values(counts?.countsByPostingId ?? {}), ({ submitted }) => submitted);
}

/** The most new applications first, then the most applications. Ties keep the order of `postings`. */
export function sortByApplicationCounts<Item extends { id: string }>(
  postings: Item[],
  counts: ApplicationCounts | null,
): Item[] {
  return orderBy(
    postings,
    [
      ({ id }) => getStatusCounts(counts, id).submitted,
      ({ id }) => sumStatusCounts(getStatusCounts(counts, id)),
    ],
    ['desc', 'desc'],
  );
}

/** The first posting in the order of `sortByApplicationCounts`, or undefined when none has an application. */
export function findMostAppliedPostingId(counts: ApplicationCounts | null): string | undefined {
  const postings = Object.entries(counts?.countsByPostingId ?? {})
    .filter(([, statusCounts]) => sumStatusCounts(statusCounts) > 0)
    .map(([id]) => ({ id }));
  return sortByApplicationCounts(postings, counts)[0]?.id;
}
