import { DOWNLOAD_URL_LIFETIME_SECONDS, getErrorReason } from '@engawa/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInSecond } from 'date-fns/constants';
import { useServices } from '../../services/useServices';
import { mediaKeys } from './mediaKeys';

/** Half of a URL's lifetime, so that a cached URL still has time left when it is used. */
const URL_STALE_TIME_MS = (DOWNLOAD_URL_LIFETIME_SECONDS * millisecondsInSecond) / 2;
const MAX_RETRY_COUNT = 2;

/** For a screen that explains a failure. */
export function useMediaUrlQuery(storageKey: string | null): UseQueryResult<string> {
  const { mediaStore } = useServices();
  return useQuery({
    queryKey: mediaKeys.url(storageKey),
    queryFn: storageKey === null ? skipToken : () => mediaStore.urlFor(storageKey),
    staleTime: URL_STALE_TIME_MS,
    gcTime: URL_STALE_TIME_MS,
    retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && getErrorReason(error) === 'unavailable',
  });
}

/** Undefined while it loads, when `storageKey` is null, and when the user may not see the file. */
export function useMediaUrl(storageKey: string | null): string | undefined {
  return useMediaUrlQuery(storageKey).data;
}
