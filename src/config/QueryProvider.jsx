import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { createQueryClient } from './queryClient';
import { createOfflineCacheOptions } from '../services/offlineCache';

/** Holds the server state of one user. Mount it with `key={userId}`. */
export function QueryProvider({ userId, children }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => userId && createOfflineCacheOptions(userId));
  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (!userId) return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
