import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { DAY_MS } from '../utils/timeUnits';

const MAX_AGE_MS = 30 * DAY_MS;
const MAX_RETRY_COUNT = 2;
// Change this when a persisted response changes shape, so that old caches are discarded.
const CACHE_VERSION = '1';
// Android cannot read back a stored value of more than 2 MB, and a character can take several bytes.
const MAX_CACHE_LENGTH = 1_000_000;
// Launch, Home and the dose reminders need these offline, however old they are.
const ESSENTIAL_QUERY_NAMES = ['me', 'config', 'home', 'medications'];

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        gcTime: 7 * DAY_MS,
        retry: (failureCount, error) =>
          Boolean(error.isRetryable) && failureCount < MAX_RETRY_COUNT,
      },
      // A mutation fails at once when offline. A paused one would resume by itself, which a payment must never do.
      mutations: { networkMode: 'always' },
    },
  });

const isRecent = query => Date.now() - query.state.dataUpdatedAt < MAX_AGE_MS;

const dehydrateOptions = {
  shouldDehydrateQuery: query =>
    Boolean(query.meta?.persist) &&
    query.state.data !== undefined &&
    isRecent(query),
  shouldDehydrateMutation: () => false,
};

// A process can run for weeks with no screen mounted, and garbage collection would empty the saved cache.
const hydrateOptions = { defaultOptions: { queries: { gcTime: Infinity } } };

const transformQueries = ({ clientState, ...cache }, transform) => ({
  ...cache,
  clientState: { ...clientState, queries: transform(clientState.queries) },
});

// The library's `maxAge` applies to the time of the last write, not to each query.
const parseRecentQueries = text =>
  transformQueries(JSON.parse(text), queries => queries.filter(isRecent));

const isEssential = ({ queryKey }) =>
  ESSENTIAL_QUERY_NAMES.includes(queryKey[0]);

const comparePriority = (first, second) =>
  isEssential(second) - isEssential(first) ||
  second.state.dataUpdatedAt - first.state.dataUpdatedAt;

const selectQueriesWithinLimit = queries => {
  const selected = [];
  let totalLength = 0;
  for (const query of [...queries].sort(comparePriority)) {
    const { length } = JSON.stringify(query);
    if (totalLength + length <= MAX_CACHE_LENGTH) {
      selected.push(query);
      totalLength += length;
    }
  }
  return selected;
};

const serializeCache = cache => {
  const text = JSON.stringify(cache);
  return text.length > MAX_CACHE_LENGTH
    ? JSON.stringify(transformQueries(cache, selectQueriesWithinLimit))
    : text;
};

/** Returns the account handler that persists queries with `meta: {persist: true}` under the account's own key. */
export const createQueryCacheHandler = queryClient => {
  let persister;
  let unsubscribe;

  return {
    start: async userId => {
      persister = createAsyncStoragePersister({
        storage: AsyncStorage,
        key: `queryCache:${userId}`,
        serialize: serializeCache,
        deserialize: parseRecentQueries,
      });
      const options = { queryClient, persister, buster: CACHE_VERSION };
      unsubscribe = persistQueryClientSubscribe({
        ...options,
        dehydrateOptions,
      });
      await persistQueryClientRestore({
        ...options,
        hydrateOptions,
        maxAge: MAX_AGE_MS,
      });
      // Restored data is shown at once, and refetched by the first screen that uses it.
      await queryClient.invalidateQueries({ refetchType: 'none' });
    },
    stop: async () => {
      unsubscribe();
      queryClient.removeQueries({
        predicate: query => query.queryKey[0] !== 'config',
      });
      queryClient.getMutationCache().clear();
      await persister.removeClient();
    },
  };
};
