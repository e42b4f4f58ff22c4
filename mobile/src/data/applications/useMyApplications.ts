import { type ApplicationOverview, applicationOverviewSchema } from '@engawa/core';
import { collection, orderBy, query, where } from 'firebase/firestore';
import type { PagedListState } from '../../components/PagedList';
import { useStudentSession } from '../auth/useSession';
import { useLiveList } from '../useLiveList';
import { applicationKeys } from './applicationKeys';

/** The most recently changed first. */
export function useMyApplications(): PagedListState<ApplicationOverview> {
  const { userId } = useStudentSession();
  return useLiveList({
    queryKey: applicationKeys.byStudent(userId),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'applications'),
        where('studentId', '==', userId),
        orderBy('updatedAt', 'desc'),
      ),
    schema: applicationOverviewSchema,
    getStorageKeys: ({ companyLogoKey }) => [companyLogoKey],
    isPersisted: true,
  });
}
