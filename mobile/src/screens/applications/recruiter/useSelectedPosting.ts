import { getErrorReason, type Posting } from '@engawa/core';
import { useState } from 'react';
import { usePosting } from '../../../data/postings/usePosting';
import type { LiveQuery } from '../../../data/useLiveQuery';

interface PostingSelection {
  postingId: string;
  postingQuery: LiveQuery<Posting>;
  selectPosting: (posting: Posting) => void;
}

/** `defaultPostingId` follows the counts, so it applies only at first and after the selection is deleted. */
export function useSelectedPosting(defaultPostingId: string): PostingSelection {
  // `posting` is shown until its own listener reports, which offline it never does.
  const [selection, setSelection] = useState<{ id: string; posting?: Posting }>({ id: defaultPostingId });
  const postingQuery = usePosting(selection.id);
  const isDeleted = getErrorReason(postingQuery.error) === 'not_found';
  if (isDeleted && selection.id !== defaultPostingId) setSelection({ id: defaultPostingId });

  return {
    postingId: selection.id,
    postingQuery: { ...postingQuery, data: postingQuery.data ?? selection.posting },
    selectPosting: (posting) => setSelection({ id: posting.id, posting }),
  };
}
