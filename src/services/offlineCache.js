import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import { createCacheSerializer, deserializeCache, MAX_DATA_AGE_MS } from './offlineCacheFormat';
import { useSessionStore } from '../stores/sessionStore';

const STORAGE_KEY = 'offline-cache';
// Increase this when a cached response changes shape. A cache of another version is discarded.
const CACHE_VERSION = 5;

/** Returns the options that persist the queries with `meta.isPersisted` for one user. */
export function createOfflineCacheOptions(userId) {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async setItem(key, value) {
      // Writes are throttled, so one can arrive after sign-out has erased the cache.
      if (useSessionStore.getState().user?.id === userId) await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize: createCacheSerializer(),
      deserialize: deserializeCache,
      // QueryProvider throttles the saves.
      throttleTime: 0,
    }),
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: MAX_DATA_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_DATA_AGE_MS } } },
  };
}

export function eraseOfflineCache() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
