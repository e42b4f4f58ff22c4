import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { PagedListState } from '../components/PagedList';
import { type StorageKeyGetter, usePrefetchedMediaUrls } from './media/useMediaUrl';
import { PERSISTED_QUERY_OPTIONS } from './queryCache';

/** `Cursor` must survive JSON when the query is persisted. */
export interface ItemPage<Item, Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

interface PagedQueryOptions<Item, Cursor> {
  queryKey: QueryKey;
  /** Gets null for the first page. */
  fetchPage: (cursor: Cursor | null) => Promise<ItemPage<Item, Cursor>>;
  getStorageKeys?: StorageKeyGetter<Item>;
  isEnabled?: boolean;
  isPersisted?: boolean;
}

/** A list for `PagedList` that is fetched a page at a time. */
export function usePagedQuery<Item, Cursor>({
  queryKey,
  fetchPage,
  getStorageKeys,
  isEnabled,
  isPersisted,
}: PagedQueryOptions<Item, Cursor>): PagedListState<Item> {
  const { data, error, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) => fetchPage(pageParam as Cursor | null),
      initialPageParam: null as Cursor | null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
      enabled: isEnabled,
      ...(isPersisted && PERSISTED_QUERY_OPTIONS),
    });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  usePrefetchedMediaUrls(items, getStorageKeys);

  function loadMore(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  return { items, error, isLoadingMore: isFetchingNextPage, loadMore, refetch };
}
