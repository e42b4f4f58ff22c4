import {
  type Application,
  type ApplicationOverview,
  applicationOverviewSchema,
  applicationSchema,
  buildApplicationId,
} from '@engawa/core';
import { useSession } from '../auth/useSession';
import { useLiveDocument } from '../useLiveDocument';
import { type LiveQuery, requireData } from '../useLiveQuery';
import { applicationKeys } from './applicationKeys';

/** With its résumé and entry sheet, which only the student's own device saves. */
export function useApplication(applicationId: string): LiveQuery<Application> {
  return requireData(
    useLiveDocument({
      queryKey: applicationKeys.detail(applicationId),
      path: `applications/${applicationId}`,
      schema: applicationSchema,
      isPersisted: useSession().status === 'student',
    }),
  );
}

/** The signed-in student's application to a posting. `data` is null without one, and undefined for other users. */
export function useExistingApplication(postingId: string): LiveQuery<ApplicationOverview | null> {
  const session = useSession();
  const isStudent = session.status === 'student';
  const applicationId = buildApplicationId(postingId, isStudent ? session.userId : '');
  return useLiveDocument({
    queryKey: applicationKeys.overview(applicationId),
    path: `applications/${applicationId}`,
    schema: applicationOverviewSchema,
    isEnabled: isStudent,
    isPersisted: true,
  });
}
