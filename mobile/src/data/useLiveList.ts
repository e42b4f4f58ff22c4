import { hashKey } from '@tanstack/react-query';
import { type Firestore, limit, query, type Query } from 'firebase/firestore';
import { useState } from 'react';
import type { z } from 'zod';
import type { PagedListState } from '../components/PagedList';
import { useServices } from '../services/useServices';
import { parseDocuments } from './documents';
import { listenToQuery } from './listeners';
import { type StorageKeyGetter, usePrefetchedMediaUrls } from './media/useMediaUrl';
import { type LiveQuery, type LiveQueryOptions, useLiveQuery } from './useLiveQuery';

export const PAGE_SIZE = 20;

interface LiveDocumentsOptions<Item> extends LiveQueryOptions {
  buildQuery: (firestore: Firestore) => Query;
  schema: z.ZodType<Item>;
}

interface LiveListOptions<Item> extends LiveDocumentsOptions<Item> {
  firstPageSize?: number;
  getStorageKeys?: StorageKeyGetter<Item>;
}

export interface LiveList<Item> extends PagedListState<Item> {
  hasMore: boolean;
}

/** Every result of a query that is small by nature or has its own limit. */
export function useLiveDocuments<Item>({
  buildQuery,
  schema,
  ...options
}: LiveDocumentsOptions<Item>): LiveQuery<Item[]> {
  const { firestore } = useServices().backend;
  return useLiveQuery({
    ...options,
    listen: (onData, onError) =>
      listenToQuery(buildQuery(firestore), ({ docs }) => onData(parseDocuments(docs, schema)), onError),
  });
}

/**
 * A live list for `PagedList`. One listener covers all loaded items, so none is lost or repeated when the
 * order changes. Loading more doubles its limit, which keeps the total of reads linear.
 */
export function useLiveList<Item>({
  queryKey,
  buildQuery,
  schema,
  isPersisted,
  isEnabled,
  firstPageSize = PAGE_SIZE,
  getStorageKeys,
}: LiveListOptions<Item>): LiveList<Item> {
  const { firestore } = useServices().backend;
  const listId = hashKey(queryKey);
  const [extension, setExtension] = useState({ listId, itemLimit: firstPageSize });
  if (extension.listId !== listId) setExtension({ listId, itemLimit: firstPageSize });
  const itemLimit = extension.listId === listId ? extension.itemLimit : firstPageSize;
  const isFirstPage = itemLimit === firstPageSize;

  const { data, error, refetch } = useLiveQuery<{ items: Item[]; documentCount: number; itemLimit: number }>({
    queryKey: [...queryKey, itemLimit],
    isEnabled,
    isPersisted: isPersisted && isFirstPage,
    keepsPreviousData: !isFirstPage,
    listen: (onData, onError) =>
      listenToQuery(
        query(buildQuery(firestore), limit(itemLimit)),
        ({ docs }) => onData({ items: parseDocuments(docs, schema), documentCount: docs.length, itemLimit }),
        onError,
      ),
  });

  usePrefetchedMediaUrls(data?.items, getStorageKeys);

  function loadMore(): void {
    if (error) void refetch();
    else if (data?.documentCount === itemLimit) setExtension({ listId, itemLimit: itemLimit * 2 });
  }

  const isLoadingMore = data !== undefined && data.itemLimit < itemLimit && !error;
  const hasMore = data !== undefined && data.documentCount === data.itemLimit;
  return { items: data?.items, error, hasMore, isLoadingMore, loadMore, refetch };
}
