import {
  buildInterestId,
  buildThreadId,
  getRelationship,
  type Interest,
  interestSchema,
  RECEIVED_DIRECTIONS,
  type Relationship,
  SENT_DIRECTIONS,
} from '@engawa/core';
import { useNow } from '../../hooks/useNow';
import { useMemberSession } from '../auth/useSession';
import { useThread } from '../chat/useThread';
import { useLiveDocument } from '../useLiveDocument';
import type { LiveQuery } from '../useLiveQuery';
import { interestKeys } from './interestKeys';

function useInterest(interestId: string): LiveQuery<Interest | null> {
  return useLiveDocument({
    queryKey: interestKeys.detail(interestId),
    path: `interests/${interestId}`,
    schema: interestSchema,
    isPersisted: true,
  });
}

/** Where the pair stands, from the point of view of the signed-in side. */
export function useRelationship(companyId: string, studentId: string): LiveQuery<Relationship> {
  const { status: role } = useMemberSession();
  const now = useNow();
  const sentQuery = useInterest(buildInterestId(companyId, studentId, SENT_DIRECTIONS[role]));
  const receivedQuery = useInterest(buildInterestId(companyId, studentId, RECEIVED_DIRECTIONS[role]));
  const threadQuery = useThread(buildThreadId(companyId, studentId));
  const queries = [sentQuery, receivedQuery, threadQuery];

  const { data: sentInterest } = sentQuery;
  const { data: receivedInterest } = receivedQuery;
  const isLoaded =
    sentInterest !== undefined && receivedInterest !== undefined && threadQuery.data !== undefined;
  return {
    data: isLoaded
      ? getRelationship({ sentInterest, receivedInterest, hasThread: threadQuery.data !== null }, now)
      : undefined,
    error: queries.find(({ error }) => error)?.error,
    refetch: async () => {
      await Promise.all(queries.map(({ refetch }) => refetch()));
    },
  };
}
