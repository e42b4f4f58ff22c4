import { type ApplicationOverview, applicationOverviewSchema } from '@engawa/core';
import { collection, limit, query, where } from 'firebase/firestore';
import { useRecruiterSession } from '../auth/useSession';
import { PAGE_SIZE, useLiveDocuments } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { studentKeys } from './studentKeys';

/** A student's applications to the recruiter's company. */
export function useStudentApplications(studentId: string): LiveQuery<ApplicationOverview[]> {
  const { companyId } = useRecruiterSession();
  return useLiveDocuments({
    queryKey: studentKeys.applications(studentId),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'applications'),
        where('companyId', '==', companyId),
        where('studentId', '==', studentId),
        limit(PAGE_SIZE),
      ),
    schema: applicationOverviewSchema,
  });
}
