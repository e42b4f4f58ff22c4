import { type Recruiter, recruiterSchema } from '@engawa/core';
import { collection, query, where } from 'firebase/firestore';
import { useSession } from '../auth/useSession';
import { useLiveDocument } from '../useLiveDocument';
import { useLiveDocuments } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { staffKeys } from './staffKeys';

/** `data` is null for a recruiter who has deleted their account. */
export function useRecruiter(userId: string): LiveQuery<Recruiter | null> {
  return useLiveDocument({
    queryKey: staffKeys.recruiter(userId),
    path: `recruiters/${userId}`,
    schema: recruiterSchema,
    isPersisted: true,
  });
}

/** `data` stays undefined for a guest, who may not see a company's staff. */
export function useCompanyRecruiters(companyId: string): LiveQuery<Recruiter[]> {
  const { status } = useSession();
  return useLiveDocuments({
    queryKey: staffKeys.recruiters(companyId),
    buildQuery: (firestore) =>
      query(collection(firestore, 'recruiters'), where('companyId', '==', companyId)),
    schema: recruiterSchema,
    isEnabled: status === 'student' || status === 'recruiter',
    isPersisted: true,
  });
}
