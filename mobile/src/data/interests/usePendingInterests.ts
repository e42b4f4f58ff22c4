import { getInterestStatus, type Interest, interestSchema, RECEIVED_DIRECTIONS } from '@engawa/core';
import { startOfHour } from 'date-fns/startOfHour';
import { collection, limit, query, where } from 'firebase/firestore';
import { useNow } from '../../hooks/useNow';
import { useOptionalMemberSession } from '../auth/useSession';
import { buildPartyFilter } from '../chat/buildPartyFilter';
import { useLiveDocuments } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { interestKeys } from './interestKeys';

/** A badge shows 99+ from here on. */
const MAX_PENDING_COUNT = 100;

/** The interests that await the user's answer, soonest to expire first. `data` stays undefined for a guest. */
export function usePendingInterests(): LiveQuery<Interest[]> {
  const member = useOptionalMemberSession();
  const now = useNow();
  const pendingQuery = useLiveDocuments({
    queryKey: interestKeys.pending(),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'interests'),
        ...(member
          ? [buildPartyFilter(member), where('direction', '==', RECEIVED_DIRECTIONS[member.status])]
          : []),
        where('status', '==', 'pending'),
        // The bound holds for an hour, so that the SDK serves every caller with one set of reads.
        where('expiresAt', '>', startOfHour(new Date())),
        limit(MAX_PENDING_COUNT),
      ),
    schema: interestSchema,
    isEnabled: member !== null,
    isPersisted: true,
  });
  return {
    ...pendingQuery,
    data: pendingQuery.data?.filter((interest) => getInterestStatus(interest, now) === 'pending'),
  };
}
