import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

const STORAGE_KEY = 'mantel.queryCache.v1';
// Android limits one AsyncStorage entry to about 2 MB.
const MAX_PERSISTED_PAGE_COUNT = 3;

function shouldRetryQuery(failureCount, error) {
  return failureCount < 1 && error.isTransient;
}

/** A query opts in to offline storage with `meta.offlineDays`, its maximum age. */
function shouldDehydrateQuery({ meta, state }) {
  const maxAgeMs = (meta?.offlineDays ?? 0) * millisecondsInDay;
  return maxAgeMs > 0 && state.data !== undefined && Date.now() - state.dataUpdatedAt < maxAgeMs;
}

function truncatePages(data) {
  if (!data?.pages) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Returns the query client of one session, with its persistence options and its destructor. */
export function createQueryCache(userId) {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: shouldRetryQuery,
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
      },
      mutations: { networkMode: 'always' },
      dehydrate: { serializeData: truncatePages },
    },
  });

  // The persister throttles writes, so one can still be due after `destroyCache`.
  let isWritable = Boolean(userId);
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    throttleTime: 250,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      setItem: async (key, value) => isWritable && AsyncStorage.setItem(key, value),
    },
  });

  return {
    client,
    persistOptions: {
      persister,
      maxAge: Infinity,
      // A cache that was stored for another user is discarded.
      buster: userId ?? 'anonymous',
      dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
    },
    async destroyCache() {
      isWritable = false;
      await persister.removeClient();
    },
  };
}
