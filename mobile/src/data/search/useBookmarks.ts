import {
  type Bookmark,
  type BookmarkKind,
  type BookmarkList,
  bookmarkListSchema,
  type BookmarkTarget,
  buildBookmarkListPath,
  MAX_BOOKMARK_COUNT,
} from '@engawa/core';
import { useQueryClient } from '@tanstack/react-query';
import { union, without } from 'es-toolkit/array';
import { arrayRemove, arrayUnion, doc } from 'firebase/firestore';
import { useTranslation } from 'react-i18next';
import type { PagedListState } from '../../components/PagedList';
import { useServices } from '../../services/useServices';
import { showFailure } from '../../stores/feedbackStore';
import { useStudentId } from '../auth/useStudentId';
import { callFunction } from '../callFunction';
import { commitWrite } from '../documents';
import { useAction } from '../useAction';
import { useLiveDocument } from '../useLiveDocument';
import { usePagedQuery } from '../usePagedQuery';
import { searchKeys } from './searchKeys';

/** Undefined until they are loaded, and for anyone but a student. The SDK shares one listener among callers. */
export function useBookmarkedIds(kind: BookmarkKind): string[] | undefined {
  const studentId = useStudentId();
  const { data } = useLiveDocument({
    queryKey: searchKeys.bookmarkedIds(kind),
    path: buildBookmarkListPath(studentId ?? '', kind),
    schema: bookmarkListSchema,
    isEnabled: studentId !== null,
    isPersisted: true,
  });
  return data === null ? [] : data?.targetIds;
}

/** Newest first. A removed bookmark leaves the list before the list is fetched again. */
export function useBookmarks(kind: BookmarkKind): PagedListState<Bookmark> {
  const { backend } = useServices();
  const bookmarkedIds = useBookmarkedIds(kind);
  const list = usePagedQuery<Bookmark, string[]>({
    queryKey: searchKeys.bookmarks(kind),
    fetchPage: (cursor) => callFunction(backend, 'listBookmarks', { kind, cursor }),
    getStorageKeys: (bookmark) =>
      bookmark.kind === 'company' ? [bookmark.company?.logoKey, bookmark.company?.coverKey] : [],
    isPersisted: true,
  });
  return { ...list, items: list.items?.filter(({ targetId }) => bookmarkedIds?.includes(targetId) ?? true) };
}

/** `isBookmarked` changes at the tap, and changes back if the write fails. */
export function useBookmarkToggle({ kind, targetId }: BookmarkTarget): {
  isBookmarked: boolean;
  toggle: () => void;
} {
  const { t } = useTranslation();
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const path = buildBookmarkListPath(useStudentId() ?? '', kind);
  const bookmarkedIds = useBookmarkedIds(kind) ?? [];

  const action = useAction(async (shouldBookmark: boolean) => {
    const change = { targetIds: shouldBookmark ? arrayUnion(targetId) : arrayRemove(targetId) };
    await commitWrite(backend, (transaction) =>
      transaction.set(doc(backend.firestore, path), change, { merge: true }),
    );
    // The listener reports a transaction only after its commit, and the icon would flicker until then.
    queryClient.setQueryData<BookmarkList | null>(searchKeys.bookmarkedIds(kind), (list) => {
      const targetIds = list?.targetIds ?? [];
      return { targetIds: shouldBookmark ? union(targetIds, [targetId]) : without(targetIds, targetId) };
    });
    // Invalidation alone would keep a first fetch that started before the commit.
    await queryClient.cancelQueries({ queryKey: searchKeys.bookmarks(kind) });
    void queryClient.invalidateQueries({ queryKey: searchKeys.bookmarks(kind) });
  });

  const isBookmarked = action.isPending ? action.input === true : bookmarkedIds.includes(targetId);

  function toggleBookmark(): void {
    if (isBookmarked || bookmarkedIds.length < MAX_BOOKMARK_COUNT) action.run(!isBookmarked);
    else showFailure(t('search.bookmarks.limitReached', { limit: MAX_BOOKMARK_COUNT }));
  }

  return { isBookmarked, toggle: toggleBookmark };
}
