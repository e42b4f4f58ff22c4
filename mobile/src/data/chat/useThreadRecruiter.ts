import type { RecruiterProfile, Thread } from '@engawa/core';
import { useRecruiter } from '../staff/useRecruiters';

/**
 * Null for a deleted account, and undefined while loading. The thread's copy follows a recruiter's first
 * message by a moment, and only until then is their own document read.
 */
export function useThreadRecruiter(
  { recruiterProfiles }: Pick<Thread, 'recruiterProfiles'>,
  recruiterId: string,
): RecruiterProfile | null | undefined {
  const isCopied = recruiterId in recruiterProfiles;
  const { data } = useRecruiter(recruiterId, !isCopied);
  return isCopied ? recruiterProfiles[recruiterId] : data;
}
