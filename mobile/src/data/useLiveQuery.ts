import { DomainError, getErrorReason } from '@engawa/core';
import {
  hashKey,
  keepPreviousData,
  onlineManager,
  type QueryKey,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { PERSISTED_QUERY_OPTIONS } from './queryCache';
import { createOfflineError, createTimeoutError, REQUEST_TIMEOUT_MS } from './sendRequest';

export interface LiveQuery<Data> {
  /** Undefined until it is loaded or restored. */
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<void>;
}

export interface LiveQueryOptions {
  /** Must determine what is listened to: the listener restarts only when the key changes. */
  queryKey: QueryKey;
  isEnabled?: boolean;
  isPersisted?: boolean;
}

interface ListenerOptions<Data> extends LiveQueryOptions {
  /** Starts listening and returns the function that stops it. */
  listen: (onData: (data: Data) => void, onError: (error: unknown) => void) => () => void;
  keepsPreviousData?: boolean;
}

const OFFLINE_ERROR = createOfflineError();

/** Counts only while the device is online, and anew after each reconnection. Returns the function that cancels it. */
function startOnlineTimeout(onTimeout: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(isOnline: boolean): void {
    clearTimeout(timeoutId);
    if (isOnline) timeoutId = setTimeout(onTimeout, REQUEST_TIMEOUT_MS);
  }
  restartTimer(onlineManager.isOnline());
  const unsubscribe = onlineManager.subscribe(restartTimer);
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}

/** Writes a listener's results into the query cache for as long as the component is mounted. */
export function useLiveQuery<Data>(options: ListenerOptions<Data>): LiveQuery<Data> {
  const { queryKey, isEnabled = true, isPersisted = false, keepsPreviousData = false } = options;
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [failure, setFailure] = useState<{ listenerId: string; error: unknown } | null>(null);
  const listenerId = hashKey([queryKey, attemptIndex]);

  const { data, isPlaceholderData } = useQuery<Data>({
    queryKey,
    queryFn: skipToken,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...(isPersisted && PERSISTED_QUERY_OPTIONS),
  });

  const optionsRef = useRef(options);
  useEffect(() => {
    optionsRef.current = options;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const { queryKey: listenerKey, listen } = optionsRef.current;
    // The listener goes on after the timeout, so a late result still replaces the error.
    const cancelTimeout = startOnlineTimeout(() =>
      setFailure({ listenerId, error: createTimeoutError(REQUEST_TIMEOUT_MS) }),
    );
    const stopListening = listen(
      (listenerData) => {
        cancelTimeout();
        queryClient.setQueryData(listenerKey, listenerData);
        setFailure(null);
      },
      (error) => {
        cancelTimeout();
        // Otherwise it would show again during a retry, and stay saved on the device.
        if (getErrorReason(error) === 'forbidden')
          queryClient.removeQueries({ queryKey: listenerKey, exact: true });
        setFailure({ listenerId, error });
      },
    );
    return () => {
      cancelTimeout();
      stopListening();
      setFailure(null);
    };
  }, [isEnabled, listenerId, queryClient]);

  const refetch = useCallback(() => Promise.resolve(setAttemptIndex((index) => index + 1)), []);

  if (!isEnabled) return { data: undefined, error: null, refetch };
  const error = failure?.listenerId === listenerId ? failure.error : null;
  if (getErrorReason(error) === 'forbidden') return { data: undefined, error, refetch };
  const isLoading = data === undefined || isPlaceholderData;
  return { data, error: isLoading && !isOnline ? OFFLINE_ERROR : error, refetch };
}

const NOT_FOUND_ERROR = new DomainError('not_found', 'document is missing or malformed');

/** Reports a missing document as a `not_found` error, for a screen that cannot do without it. */
export function requireData<Data>(query: LiveQuery<Data | null>): LiveQuery<Data> {
  const { data, refetch } = query;
  return data === null ? { data: undefined, error: NOT_FOUND_ERROR, refetch } : { ...query, data };
}
