import { type Thread, threadSchema } from '@engawa/core';
import { useLiveDocument } from '../useLiveDocument';
import type { LiveQuery } from '../useLiveQuery';
import { chatKeys } from './chatKeys';

/** `data` is null when the pair has no thread. */
export function useThread(threadId: string, isEnabled = true): LiveQuery<Thread | null> {
  return useLiveDocument({
    queryKey: chatKeys.thread(threadId),
    path: `threads/${threadId}`,
    schema: threadSchema,
    isEnabled,
    isPersisted: true,
  });
}
