import type { Posting } from '@engawa/core';

type ClosureKey = 'applications.button.deadlinePassed' | 'errors.posting_closed';

/** The translation key that explains why a posting which is not open takes no applications. */
export function getClosureKey({ status }: Pick<Posting, 'status'>): ClosureKey {
  return status === 'open' ? 'applications.button.deadlinePassed' : 'errors.posting_closed';
}
