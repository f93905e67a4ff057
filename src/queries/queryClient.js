import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { parseKey, PROPERTIES_QUERY_KEY } from './keys';
import { invalidateResources } from './writes';

const ACCESS_ERROR_CODES = ['forbidden', 'not_found'];

// After a write has failed with one of these codes, the cached data can be outdated.
const STALE_DATA_ERROR_CODES = [
  'feed_state_changed',
  'invalid_transition',
  'outcome_unknown',
  'overlap',
  'version_conflict',
];

export function createQueryClient() {
  /** A refusal can mean that the user's role has changed, or that they have been removed. */
  function recheckAccess(error) {
    if (!ACCESS_ERROR_CODES.includes(error.code)) return;
    queryClient.invalidateQueries({ queryKey: PROPERTIES_QUERY_KEY }, { cancelRefetch: false });
  }

  function invalidateChangedResources({ meta }) {
    invalidateResources(queryClient, meta?.changedResources ?? []);
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, { queryKey }) {
        if (parseKey(queryKey).propertyId) recheckAccess(error);
      },
    }),
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _context, mutation) => invalidateChangedResources(mutation),
      onError(error, _variables, _context, mutation) {
        recheckAccess(error);
        if (STALE_DATA_ERROR_CODES.includes(error.code)) invalidateChangedResources(mutation);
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
