import { type Posting, postingSchema } from '@engawa/core';
import { useLiveDocument } from '../useLiveDocument';
import { type LiveQuery, requireData } from '../useLiveQuery';
import { postingKeys } from './postingKeys';

export function usePosting(postingId: string): LiveQuery<Posting> {
  return requireData(
    useLiveDocument({
      queryKey: postingKeys.detail(postingId),
      path: `postings/${postingId}`,
      schema: postingSchema,
      isPersisted: true,
    }),
  );
}
