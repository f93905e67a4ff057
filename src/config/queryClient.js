import { MutationCache, QueryClient } from '@tanstack/react-query';

export function createQueryClient() {
  const queryClient = new QueryClient({
    // One write can change the list, the Dashboard and the Calendar, so it invalidates every query.
    mutationCache: new MutationCache({
      onSuccess() {
        queryClient.invalidateQueries();
      },
    }),
    // With networkMode "always", a request fails at once while offline instead of being queued.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 15_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
