import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';

const STALE_TIME_MS = 30_000;
const MAX_SAVED_AGE_MS = 30 * millisecondsInDay;
/** Android reads about 2 MB a row. A UTF-16 code unit takes up to 3 bytes, so this stays under 1 MB. */
const MAX_SAVED_LENGTH = 330_000;
/** Change this when the shape of a saved query changes; the saved cache is then discarded. */
const CACHE_VERSION = '1';

type SavedQuery = PersistedClient['clientState']['queries'][number];

/** Query options that save its data on the device. Never for signed URLs or other people's private data. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity } as const;

export function createQueryClient(): QueryClient {
  // With networkMode 'always', a request made offline fails with its reason instead of waiting.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function keepFirstPage(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pages' in data && 'pageParams' in data)) return data;
  const { pages, pageParams } = data as { pages: unknown[]; pageParams: unknown[] };
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Keeps the first page of the most recently updated queries that fit. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries: SavedQuery[] = [];
  let remainingLength = MAX_SAVED_LENGTH;
  for (const query of newestFirst) {
    const savedQuery: SavedQuery = {
      ...query,
      state: {
        ...query.state,
        data: keepFirstPage(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    };
    const { length } = JSON.stringify(savedQuery);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(savedQuery);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'engawa.queries',
  serialize: serializeCache,
});

/** Also empties the saved copy at once: the next save is throttled, and the app may close before it. */
export function clearQueryCache(queryClient: QueryClient): void {
  queryClient.clear();
  void persister.removeClient();
}

export function createPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister,
    buster: CACHE_VERSION,
    maxAge: MAX_SAVED_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true &&
        state.data !== undefined &&
        Date.now() - state.dataUpdatedAt < MAX_SAVED_AGE_MS,
    },
  };
}
