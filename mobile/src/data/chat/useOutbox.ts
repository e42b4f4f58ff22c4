import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { type OutboxEntry, removeOutboxEntry, useOutboxStore } from '../../stores/outboxStore';
import type { LoadedMessage } from './messagePage';

/** The thread's outbox, without the entries that `messages` shows to have reached the server after all. */
export function useOutbox(threadId: string, messages: LoadedMessage[]): OutboxEntry[] {
  const entries = useOutboxStore(
    useShallow((state) => state.entries.filter((entry) => entry.threadId === threadId)),
  );
  const deliveredIds = new Set(messages.filter(({ isPending }) => !isPending).map(({ id }) => id));

  useEffect(() => {
    for (const { id } of entries) if (deliveredIds.has(id)) removeOutboxEntry(id);
  });

  return entries.filter(({ id }) => !deliveredIds.has(id));
}
