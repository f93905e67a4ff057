import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { PROPERTIES_QUERY_KEY } from '../services/queryKeys';

const ACCESS_ERROR_CODES = ['forbidden', 'not_found'];

export function createQueryClient() {
  /** A refusal can mean that the user's role has changed, or that they have been removed. */
  function recheckAccess(error) {
    if (!ACCESS_ERROR_CODES.includes(error.code)) return;
    queryClient.invalidateQueries({ queryKey: PROPERTIES_QUERY_KEY }, { cancelRefetch: false });
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, { queryKey }) {
        if (queryKey[0] === 'property') recheckAccess(error);
      },
    }),
    // One write can change the list, the Dashboard and the Calendar, so it invalidates every query.
    mutationCache: new MutationCache({
      onSuccess() {
        queryClient.invalidateQueries();
      },
      onError: recheckAccess,
    }),
    // With networkMode "always", a request fails at once while offline instead of being queued.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 15_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
