import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

const DAY_MS = 24 * 60 * 60_000;
const MAX_AGE_MS = 30 * DAY_MS;
const MAX_RETRY_COUNT = 2;
// Change this when a persisted response changes shape, so that old caches are discarded.
const CACHE_VERSION = '1';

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

const dehydrateOptions = {
  shouldDehydrateQuery: query =>
    Boolean(query.meta?.persist) &&
    query.state.data !== undefined &&
    Date.now() - query.state.dataUpdatedAt < MAX_AGE_MS,
  shouldDehydrateMutation: () => false,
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
      });
      const options = { queryClient, persister, buster: CACHE_VERSION };
      unsubscribe = persistQueryClientSubscribe({
        ...options,
        dehydrateOptions,
      });
      await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS });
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
