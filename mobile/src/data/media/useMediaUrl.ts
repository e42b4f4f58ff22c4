import { DOWNLOAD_URL_LIFETIME_SECONDS, getErrorReason } from '@engawa/core';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { millisecondsInSecond } from 'date-fns/constants';
import { compact } from 'es-toolkit/array';
import { useEffect } from 'react';
import type { MediaStore } from '../../services/media/MediaStore';
import { useServices } from '../../services/useServices';
import { mediaKeys } from './mediaKeys';

/** Half of a URL's lifetime, so that a cached URL still has time left when it is used. */
const URL_STALE_TIME_MS = (DOWNLOAD_URL_LIFETIME_SECONDS * millisecondsInSecond) / 2;
const MAX_RETRY_COUNT = 2;

function buildUrlQueryOptions(mediaStore: MediaStore, storageKey: string | null): UseQueryOptions<string> {
  return {
    queryKey: mediaKeys.url(storageKey),
    queryFn: storageKey === null ? skipToken : () => mediaStore.urlFor(storageKey),
    staleTime: URL_STALE_TIME_MS,
    gcTime: URL_STALE_TIME_MS,
    retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && getErrorReason(error) === 'unavailable',
  };
}

/** For a screen that explains a failure. */
export function useMediaUrlQuery(storageKey: string | null): UseQueryResult<string> {
  return useQuery(buildUrlQueryOptions(useServices().mediaStore, storageKey));
}

/** Undefined while it loads, when `storageKey` is null, and when the user may not see the file. */
export function useMediaUrl(storageKey: string | null): string | undefined {
  return useMediaUrlQuery(storageKey).data;
}

/** The images of one list item. */
export type StorageKeyGetter<Item> = (item: Item) => (string | null | undefined)[];

/** Signs the images of all `items` in one batch. A list mounts its rows over several ticks, each a batch otherwise. */
export function usePrefetchedMediaUrls<Item>(
  items: Item[] | undefined,
  getStorageKeys?: StorageKeyGetter<Item>,
): void {
  const { mediaStore } = useServices();
  const queryClient = useQueryClient();
  const storageKeys = compact(items?.flatMap((item) => getStorageKeys?.(item)) ?? []);
  useEffect(() => {
    // A key that the server has refused is in the cache too, and is not sent again.
    const newKeys = storageKeys.filter((key) => queryClient.getQueryState(mediaKeys.url(key)) === undefined);
    for (const key of newKeys) void queryClient.prefetchQuery(buildUrlQueryOptions(mediaStore, key));
  });
}
