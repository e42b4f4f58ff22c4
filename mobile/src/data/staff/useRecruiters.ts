import { type Recruiter, recruiterSchema } from '@engawa/core';
import { collection, orderBy, query, where } from 'firebase/firestore';
import { useSession } from '../auth/useSession';
import { useLiveDocument } from '../useLiveDocument';
import { type LiveList, useLiveList } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { staffKeys } from './staffKeys';

/** With the first invites and the company, the Staff screen takes 24 reads. */
const STAFF_PAGE_SIZE = 15;

/** `data` is null for a recruiter who has deleted their account. */
export function useRecruiter(userId: string, isEnabled = true): LiveQuery<Recruiter | null> {
  return useLiveDocument({
    queryKey: staffKeys.recruiter(userId),
    path: `recruiters/${userId}`,
    schema: recruiterSchema,
    isEnabled,
    isPersisted: true,
  });
}

/** By name. `items` stays undefined for a guest, who may not see a company's staff. */
export function useCompanyRecruiters(companyId: string): LiveList<Recruiter> {
  const { status } = useSession();
  return useLiveList({
    queryKey: staffKeys.recruiters(companyId),
    buildQuery: (firestore) =>
      query(collection(firestore, 'recruiters'), where('companyId', '==', companyId), orderBy('displayName')),
    schema: recruiterSchema,
    firstPageSize: STAFF_PAGE_SIZE,
    getStorageKeys: ({ photoKey }) => [photoKey],
    isEnabled: status === 'student' || status === 'recruiter',
    isPersisted: true,
  });
}
