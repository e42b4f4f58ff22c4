import { getCounterpartPictureKey, type Thread, threadSchema } from '@engawa/core';
import { useQueryClient } from '@tanstack/react-query';
import { collection, orderBy, query } from 'firebase/firestore';
import type { PagedListState } from '../../components/PagedList';
import { useMemberSession } from '../auth/useSession';
import { useLiveList } from '../useLiveList';
import { buildPartyFilter } from './buildPartyFilter';
import { chatKeys } from './chatKeys';

export function useThreadList(): PagedListState<Thread> {
  const session = useMemberSession();
  return useLiveList({
    queryKey: chatKeys.threads(),
    buildQuery: (firestore) =>
      query(collection(firestore, 'threads'), buildPartyFilter(session), orderBy('lastMessageAt', 'desc')),
    schema: threadSchema,
    getStorageKeys: (thread) => [getCounterpartPictureKey(thread, session.status)],
    isPersisted: true,
  });
}

/** Returns a function that hands a listed thread to `useThread`, so that its chat opens without a wait. */
export function useCacheThread(): (thread: Thread) => void {
  const queryClient = useQueryClient();
  return (thread) => queryClient.setQueryData(chatKeys.thread(thread.id), thread);
}
