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
