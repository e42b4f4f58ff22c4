import { type Block, blockSchema, buildBlockId, type Role } from '@engawa/core';
import { collection, query, where } from 'firebase/firestore';
import { useMemo } from 'react';
import { useMemberSession, useSession } from '../auth/useSession';
import { useLiveDocument } from '../useLiveDocument';
import { useLiveDocuments } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { accountKeys } from './accountKeys';

/** `sideId` is the ID of the student or the company that blocked. */
function useSideBlocks(side: Role, sideId: string | null): LiveQuery<Block[]> {
  return useLiveDocuments({
    queryKey: accountKeys.blocks(sideId ?? ''),
    buildQuery: (firestore) =>
      query(
        collection(firestore, 'blocks'),
        where('side', '==', side),
        side === 'student' ? where('studentId', '==', sideId) : where('companyId', '==', sideId),
      ),
    schema: blockSchema,
    isEnabled: sideId !== null,
    isPersisted: true,
  });
}

/** The blocks that the member's own side has made. A company's recruiters share theirs. */
export function useBlocks(): LiveQuery<Block[]> {
  const session = useMemberSession();
  return useSideBlocks(session.status, session.status === 'student' ? session.userId : session.companyId);
}

/** Empty for anyone but a student. */
export function useBlockedCompanyIds(): string[] {
  const session = useSession();
  const blocks = useSideBlocks('student', session.status === 'student' ? session.userId : null).data;
  return useMemo(() => blocks?.map(({ companyId }) => companyId) ?? [], [blocks]);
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
