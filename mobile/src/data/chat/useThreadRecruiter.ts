import type { RecruiterProfile, Thread } from '@engawa/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { useRecruiter } from '../staff/useRecruiters';
import { chatKeys } from './chatKeys';

/**
 * From the thread that `useThread` has loaded. Null for a deleted account, and undefined while loading.
 * The copy follows a recruiter's first message by a moment, and only until then is their own document read.
 */
export function useThreadRecruiter(
  threadId: string,
  recruiterId: string,
): RecruiterProfile | null | undefined {
  const copy = useQuery({
    queryKey: chatKeys.thread(threadId),
    queryFn: skipToken,
    select: (thread: Thread | null) => thread?.recruiterProfiles[recruiterId],
    ...PERSISTED_QUERY_OPTIONS,
  }).data;
  const { data: recruiter } = useRecruiter(recruiterId, copy === undefined);
  return copy === undefined ? recruiter : copy;
}
