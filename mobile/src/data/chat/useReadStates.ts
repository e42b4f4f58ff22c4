import { type ReadState, readStateSchema } from '@engawa/core';
import { useMutation } from '@tanstack/react-query';
import { collection, doc, Timestamp } from 'firebase/firestore';
import { useServices } from '../../services/useServices';
import { useMemberSession } from '../auth/useSession';
import { commitWrite } from '../documents';
import { useLiveDocuments } from '../useLiveList';
import { chatKeys } from './chatKeys';

const MAX_RETRY_COUNT = 3;

/** Undefined until they are loaded. */
export function useReadStates(threadId: string): ReadState[] | undefined {
  return useLiveDocuments({
    queryKey: chatKeys.readStates(threadId),
    buildQuery: (firestore) => collection(firestore, `threads/${threadId}/readStates`),
    schema: readStateSchema,
    isPersisted: true,
  }).data;
}

/** Returns a function that takes the `sentAt` of the last message read, so the device's clock plays no part. */
export function useSaveReadState(threadId: string): (readAt: number) => void {
  const { backend } = useServices();
  const { userId } = useMemberSession();
  return useMutation({
    mutationFn: (readAt: number) =>
      commitWrite(backend, (transaction) => {
        const reference = doc(backend.firestore, `threads/${threadId}/readStates/${userId}`);
        transaction.set(reference, { readAt: Timestamp.fromMillis(readAt) });
      }),
    retry: MAX_RETRY_COUNT,
  }).mutate;
}
