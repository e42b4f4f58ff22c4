import { type Block, blockSchema, buildBlockId } from '@engawa/core';
import { collection, query, where } from 'firebase/firestore';
import { useMemberSession } from '../auth/useSession';
import { buildPartyFilter } from '../chat/buildPartyFilter';
import { useLiveDocument } from '../useLiveDocument';
import { useLiveDocuments } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { accountKeys } from './accountKeys';

/** The blocks that the member's own side has made. A company's recruiters share theirs. */
export function useBlocks(): LiveQuery<Block[]> {
  const session = useMemberSession();
  return useLiveDocuments({
    queryKey: accountKeys.blocks,
    buildQuery: (firestore) =>
      query(collection(firestore, 'blocks'), where('side', '==', session.status), buildPartyFilter(session)),
    schema: blockSchema,
    isPersisted: true,
  });
}

/** Whether the member's own side has blocked `counterpartId`. The other side's block cannot be read. */
export function useHasBlocked(counterpartId: string): boolean {
  const session = useMemberSession();
  const blockId =
    session.status === 'student'
      ? buildBlockId(counterpartId, session.userId, 'student')
      : buildBlockId(session.companyId, counterpartId, 'recruiter');
  const { data } = useLiveDocument({
    queryKey: accountKeys.block(blockId),
    path: `blocks/${blockId}`,
    schema: blockSchema,
  });
  return Boolean(data);
}
