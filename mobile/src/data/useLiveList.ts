import { hashKey } from '@tanstack/react-query';
import { type Firestore, limit, query, type Query } from 'firebase/firestore';
import { useState } from 'react';
import type { z } from 'zod';
import type { PagedListState } from '../components/PagedList';
import { useServices } from '../services/useServices';
import { parseDocuments } from './documents';
import { listenToQuery } from './listeners';
import { type LiveQuery, type LiveQueryOptions, useLiveQuery } from './useLiveQuery';

export const PAGE_SIZE = 20;

interface LiveListOptions<Item> extends LiveQueryOptions {
  buildQuery: (firestore: Firestore) => Query;
  schema: z.ZodType<Item>;
}

/** Every result of a query that is small by nature or has its own limit. */
export function useLiveDocuments<Item>({
  buildQuery,
  schema,
  ...options
}: LiveListOptions<Item>): LiveQuery<Item[]> {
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
}: LiveListOptions<Item>): PagedListState<Item> {
  const { firestore } = useServices().backend;
  const listId = hashKey(queryKey);
  const [extension, setExtension] = useState({ listId, itemLimit: PAGE_SIZE });
  if (extension.listId !== listId) setExtension({ listId, itemLimit: PAGE_SIZE });
  const itemLimit = extension.listId === listId ? extension.itemLimit : PAGE_SIZE;
  const isFirstPage = itemLimit === PAGE_SIZE;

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

  function loadMore(): void {
    if (error) void refetch();
    else if (data?.documentCount === itemLimit) setExtension({ listId, itemLimit: itemLimit * 2 });
  }

  const isLoadingMore = data !== undefined && data.itemLimit < itemLimit && !error;
  return { items: data?.items, error, isLoadingMore, loadMore, refetch };
}
