import { DomainError, getErrorReason } from '@engawa/core';
import {
  hashKey,
  keepPreviousData,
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

/** Writes a listener's results into the query cache for as long as the component is mounted. */
export function useLiveQuery<Data>(options: ListenerOptions<Data>): LiveQuery<Data> {
  const { queryKey, isEnabled = true, isPersisted = false, keepsPreviousData = false } = options;
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [failure, setFailure] = useState<{ listenerId: string; error: unknown } | null>(null);
  const listenerId = hashKey([queryKey, attemptIndex]);

  const { data } = useQuery<Data>({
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
    const timeoutId = setTimeout(
      () => setFailure({ listenerId, error: createTimeoutError(REQUEST_TIMEOUT_MS) }),
      REQUEST_TIMEOUT_MS,
    );
    const stopListening = listen(
      (listenerData) => {
        clearTimeout(timeoutId);
        queryClient.setQueryData(listenerKey, listenerData);
        setFailure(null);
      },
      (error) => {
        clearTimeout(timeoutId);
        setFailure({ listenerId, error });
      },
    );
    return () => {
      clearTimeout(timeoutId);
      stopListening();
    };
  }, [isEnabled, listenerId, queryClient]);

  const refetch = useCallback(() => Promise.resolve(setAttemptIndex((index) => index + 1)), []);

  if (!isEnabled) return { data: undefined, error: null, refetch };
  const error = failure?.listenerId === listenerId ? failure.error : null;
  if (getErrorReason(error) === 'forbidden') return { data: undefined, error, refetch };
  return { data, error: data === undefined && !isOnline ? OFFLINE_ERROR : error, refetch };
}

const NOT_FOUND_ERROR = new DomainError('not_found', 'document is missing or malformed');

/** Reports a missing document as a `not_found` error, for a screen that cannot do without it. */
export function requireData<Data>(query: LiveQuery<Data | null>): LiveQuery<Data> {
  const { data, refetch } = query;
  return data === null ? { data: undefined, error: NOT_FOUND_ERROR, refetch } : { ...query, data };
}
