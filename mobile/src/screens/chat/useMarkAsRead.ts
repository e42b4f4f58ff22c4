import { getSideReadAt, type Message, parseThreadId, type ReadState } from '@engawa/core';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useMemberSession } from '../../data/auth/useSession';
import { useSaveReadState } from '../../data/chat/useReadStates';
import { useIsOnline } from '../../hooks/useIsOnline';

interface MarkAsReadOptions {
  threadId: string;
  recentMessages: Message[];
  readStates: ReadState[] | undefined;
  isAtBottom: boolean;
}

function subscribeToAppFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
}

/** Marks the other side's messages as read while the latest is in view. Returns whether any is unread. */
export function useMarkAsRead({
  threadId,
  recentMessages,
  readStates,
  isAtBottom,
}: MarkAsReadOptions): boolean {
  const { status: role } = useMemberSession();
  const saveReadState = useSaveReadState(threadId);
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  const readAt = getSideReadAt(readStates ?? [], parseThreadId(threadId).studentId, role);
  const latestSentAt = recentMessages.findLast(({ senderRole }) => senderRole !== role)?.sentAt ?? 0;
  const hasUnread = readStates !== undefined && latestSentAt > readAt;
  const shouldSave = hasUnread && isAtBottom && isScreenFocused && isAppActive && isOnline;

  useEffect(() => {
    if (shouldSave) saveReadState(latestSentAt);
  }, [shouldSave, latestSentAt, saveReadState]);

  return hasUnread;
}
