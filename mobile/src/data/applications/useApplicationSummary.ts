import { applicationOverviewSchema, PIPELINE_STATUSES } from '@engawa/core';
import { collection, query, where } from 'firebase/firestore';
import { useTranslation } from 'react-i18next';
import { useStudentSession } from '../auth/useSession';
import { useLiveDocuments } from '../useLiveList';
import { applicationKeys } from './applicationKeys';

const SUMMARY_GROUPS = {
  offer: ['offer'],
  interview: ['interview'],
  waiting: ['submitted', 'reviewing'],
};
const GROUP_NAMES = ['offer', 'interview', 'waiting'] as const;

/** The student's applications in progress, such as "1 interview · 2 waiting". Undefined while loading. */
export function useApplicationSummary(): string | undefined {
  const { t } = useTranslation();
  const { userId } = useStudentSession();
  const { data: applications } = useLiveDocuments({
    queryKey: applicationKeys.activeByStudent(userId),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'applications'),
        where('studentId', '==', userId),
        where('status', 'in', PIPELINE_STATUSES),
        where('offerResponse', '==', null),
      ),
    schema: applicationOverviewSchema,
    isPersisted: true,
  });
  if (applications === undefined) return undefined;

  const parts = GROUP_NAMES.flatMap((groupName) => {
    const count = applications.filter(({ status }) => SUMMARY_GROUPS[groupName].includes(status)).length;
    return count === 0 ? [] : t(`applications.summary.${groupName}`, { count });
  });
  return parts.join(' · ') || t('applications.summary.none');
}
