import {
  type ApplicationCounts,
  EMPTY_STATUS_COUNTS,
  type Posting,
  type StatusCounts,
  sumStatusCounts,
} from '@engawa/core';
import { orderBy } from 'es-toolkit/array';

export interface PostingCounts {
  posting: Posting;
  statusCounts: StatusCounts;
}

/** The published postings: those with the most new applications first, then those with any, then the newest. */
export function listPostingCounts(postings: Posting[], counts: ApplicationCounts | null): PostingCounts[] {
  const entries = postings
    .filter(({ status }) => status !== 'draft')
    .map((posting) => ({
      posting,
      statusCounts: counts?.countsByPostingId[posting.id] ?? EMPTY_STATUS_COUNTS,
    }));
  return orderBy(
    entries,
    [
      ({ statusCounts }) => statusCounts.submitted,
      ({ statusCounts }) => sumStatusCounts(statusCounts) > 0,
      ({ posting }) => posting.createdAt,
    ],
    ['desc', 'desc', 'desc'],
  );
}
