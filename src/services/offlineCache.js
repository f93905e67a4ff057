import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import { useSessionStore } from '../stores/sessionStore';

const STORAGE_KEY = 'offline-cache';
// Increase this when a cached response changes shape. A cache of another version is discarded.
const CACHE_VERSION = 1;
const DOCUMENT_FIELDS = new Set([
  'birthDate',
  'documentType',
  'documentNumber',
  'documentNumberSuffix',
]);

const OFFLINE_CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

function omitDocumentFields(key, value) {
  return DOCUMENT_FIELDS.has(key) ? undefined : value;
}

/** Stores each query as stale and successful, even if its last refetch failed. */
function serializeCache(cache) {
  const queries = cache.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } }, omitDocumentFields);
}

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
      serialize: serializeCache,
    }),
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: OFFLINE_CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: OFFLINE_CACHE_MAX_AGE_MS } } },
  };
}

export function eraseOfflineCache() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

/** Spread into a query's options to keep its data readable offline. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: OFFLINE_CACHE_MAX_AGE_MS };
