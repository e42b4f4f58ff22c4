import { type Bookmark, bookmarkSchema, type BookmarkTarget, buildBookmarkId } from '@engawa/core';
import { useQueryClient } from '@tanstack/react-query';
import { collection, doc, orderBy, query, serverTimestamp } from 'firebase/firestore';
import { useServices } from '../../services/useServices';
import { useSession } from '../auth/useSession';
import { commitWrite } from '../documents';
import { useAction } from '../useAction';
import { useLiveDocuments } from '../useLiveList';
import type { LiveQuery } from '../useLiveQuery';
import { searchKeys } from './searchKeys';

function useStudentId(): string | null {
  const session = useSession();
  return session.status === 'student' ? session.userId : null;
}

/** Newest first. `data` stays undefined for anyone but a student. The SDK shares one listener among callers. */
export function useBookmarks(): LiveQuery<Bookmark[]> {
  const studentId = useStudentId();
  return useLiveDocuments({
    queryKey: searchKeys.bookmarks(studentId),
    buildQuery: (firestore) =>
      query(collection(firestore, `studentProfiles/${studentId}/bookmarks`), orderBy('createdAt', 'desc')),
    schema: bookmarkSchema,
    isEnabled: studentId !== null,
    isPersisted: true,
  });
}

/** `isBookmarked` changes at the tap, and changes back if the write fails. */
export function useBookmarkToggle(target: BookmarkTarget): { isBookmarked: boolean; toggle: () => void } {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const studentId = useStudentId();
  const id = buildBookmarkId(target);
  const isStored = useBookmarks().data?.some((bookmark) => bookmark.id === id) ?? false;

  const action = useAction(async (shouldBookmark: boolean) => {
    const reference = doc(backend.firestore, `studentProfiles/${studentId}/bookmarks/${id}`);
    await commitWrite(backend, (transaction) =>
      shouldBookmark
        ? transaction.set(reference, { ...target, createdAt: serverTimestamp() })
        : transaction.delete(reference),
    );
    // The listener reports a transaction only after its commit, and the icon would flicker until then.
    queryClient.setQueryData<Bookmark[]>(searchKeys.bookmarks(studentId), (bookmarks = []) => {
      const otherBookmarks = bookmarks.filter((bookmark) => bookmark.id !== id);
      return shouldBookmark ? [{ ...target, id, createdAt: Date.now() }, ...otherBookmarks] : otherBookmarks;
    });
  });

  const isBookmarked = action.isPending ? action.input === true : isStored;
  return { isBookmarked, toggle: () => action.run(!isBookmarked) };
}
