import { IsRestoringProvider, QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useThrottledCallback } from 'use-debounce';

import { createQueryClient } from './queryClient';
import { createOfflineCacheOptions } from '../services/offlineCache';

const SAVE_INTERVAL_MS = 1000;

/** Holds the server state of one user. Mount it with `key={userId}`. */
export function QueryProvider({ userId, children }) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>
      {userId ? <OfflineCacheProvider userId={userId}>{children}</OfflineCacheProvider> : children}
    </QueryClientProvider>
  );
}

/**
 * Restores the offline cache, then saves it after changes. PersistQueryClientProvider would
 * dehydrate every query on each change, which is quadratic for a prefetch of hundreds of queries.
 */
function OfflineCacheProvider({ userId, children }) {
  const queryClient = useQueryClient();
  const [options] = useState(() => ({ queryClient, ...createOfflineCacheOptions(userId) }));
  const [isRestoring, setIsRestoring] = useState(true);
  const scheduleSave = useThrottledCallback(
    () => persistQueryClientSave(options),
    SAVE_INTERVAL_MS,
    { leading: false },
  );

  useEffect(() => {
    // The library erases a cache that it cannot read, and the app starts without one.
    const finishRestoring = () => setIsRestoring(false);
    persistQueryClientRestore(options).then(finishRestoring, finishRestoring);
  }, [options]);

  useEffect(() => {
    if (isRestoring) return undefined;
    const unsubscribeFromCache = queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === 'updated' || type === 'removed') scheduleSave();
    });
    // Timers stop in the background, where the system may end the app.
    const appStateSubscription = AppState.addEventListener('change', () => scheduleSave.flush());
    return () => {
      unsubscribeFromCache();
      appStateSubscription.remove();
      scheduleSave.cancel();
    };
  }, [isRestoring, queryClient, scheduleSave]);

  return <IsRestoringProvider value={isRestoring}>{children}</IsRestoringProvider>;
}
