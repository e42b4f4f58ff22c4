import { parseThreadId, type ReadState, readStateSchema } from '@engawa/core';
import { useMutation } from '@tanstack/react-query';
import { collection, doc, limit, orderBy, query, Timestamp } from 'firebase/firestore';
import { useServices } from '../../services/useServices';
import { useMemberSession } from '../auth/useSession';
import { commitWrite } from '../documents';
import { useLiveDocument } from '../useLiveDocument';
import { useLiveDocuments } from '../useLiveList';
import { chatKeys } from './chatKeys';

const MAX_RETRY_COUNT = 3;

/** The read states that tell how far each side has read. Undefined until they are loaded. */
export function useReadStates(threadId: string): ReadState[] | undefined {
  const { studentId } = parseThreadId(threadId);
  const studentState = useLiveDocument({
    queryKey: chatKeys.studentReadState(threadId),
    path: `threads/${threadId}/readStates/${studentId}`,
    schema: readStateSchema,
    // A link can hold a `threadId` without a student, and an empty path segment throws.
    isEnabled: studentId !== '',
    isPersisted: true,
  }).data;
  // At most one of the two is the student's, so they include that of the recruiter who has read furthest.
  const furthestStates = useLiveDocuments({
    queryKey: chatKeys.readStates(threadId),
    buildQuery: (firestore) =>
      query(collection(firestore, `threads/${threadId}/readStates`), orderBy('readAt', 'desc'), limit(2)),
    schema: readStateSchema,
    isPersisted: true,
  }).data;
  if (studentState === undefined || furthestStates === undefined) return undefined;
  return studentState === null ? furthestStates : [studentState, ...furthestStates];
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
