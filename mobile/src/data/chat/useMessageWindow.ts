import { useQueries } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useServices } from '../../services/useServices';
import { fetchSnapshots } from '../documents';
import { chatKeys } from './chatKeys';
import {
  buildPageQuery,
  type LoadedMessage,
  type MessageCursor,
  type MessagePage,
  parsePage,
} from './messagePage';

export const OLDER_PAGE_SIZE = 50;
export const MAX_LOADED_PAGE_COUNT = 6;

export interface MessageWindow {
  /** Oldest first, without gaps. */
  messages: LoadedMessage[];
  hasOlder: boolean;
  /** The reader is so far back that `messages` no longer reaches the latest one. */
  hasNewer: boolean;
  isLoading: boolean;
  error: unknown;
  loadOlder: () => void;
  loadNewer: () => void;
  retry: () => void;
  resetToLatest: () => void;
}

/**
 * Extends `recentPage` with older pages. Only MAX_LOADED_PAGE_COUNT of them stay in memory: scrolling on
 * drops the page at the far end, and keeps its cursor to fetch it again.
 */
export function useMessageWindow(threadId: string, recentPage: MessagePage): MessageWindow {
  const { firestore } = useServices().backend;
  // Newest first. Page n holds the messages before cursor n.
  const [storedCursors, setCursors] = useState<MessageCursor[]>([]);
  // The cursors are void once the recent messages start elsewhere, as after a long time offline.
  const cursors = storedCursors[0]?.id === recentPage.messages[0]?.id ? storedCursors : [];

  const pageQueries = useQueries({
    queries: cursors.slice(-MAX_LOADED_PAGE_COUNT).map((cursor) => ({
      queryKey: chatKeys.olderMessages(threadId, cursor.id),
      queryFn: async () =>
        parsePage(
          await fetchSnapshots(buildPageQuery(firestore, threadId, OLDER_PAGE_SIZE, cursor)),
          OLDER_PAGE_SIZE,
        ),
      staleTime: Infinity,
      gcTime: 0,
    })),
  });

  const olderPages = compact(pageQueries.map(({ data }) => data)).reverse();
  const isRestoringNewestPage = olderPages.length > 0 && pageQueries[0]?.data === undefined;
  const hasDroppedPages = cursors.length > MAX_LOADED_PAGE_COUNT;
  const hasNewer = hasDroppedPages || isRestoringNewestPage;
  const pages = hasNewer ? olderPages : [...olderPages, recentPage];
  const messages = pages.flatMap((page) => page.messages);
  const hasOlder = pages[0]?.hasOlder ?? false;
  const isSettled = olderPages.length === pageQueries.length;
  const failedQuery = pageQueries.find(({ isError }) => isError);

  function loadOlder(): void {
    const [oldestMessage] = messages;
    if (!isSettled || !hasOlder || !oldestMessage) return;
    setCursors([...cursors, { id: oldestMessage.id, sentAt: oldestMessage.sentAt }]);
  }

  function loadNewer(): void {
    // An oldest page that is missing is the one dropped here, so only the newest must be present.
    if (hasDroppedPages && !isRestoringNewestPage) setCursors(cursors.slice(0, -1));
  }

  return {
    messages,
    hasOlder,
    hasNewer,
    isLoading: pageQueries.some(({ isFetching }) => isFetching),
    error: failedQuery?.error,
    loadOlder,
    loadNewer,
    retry: () => void failedQuery?.refetch(),
    resetToLatest: () => setCursors((currentCursors) => (currentCursors.length > 0 ? [] : currentCursors)),
  };
}
