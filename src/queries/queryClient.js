import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { parseKey, PROPERTIES_QUERY_KEY } from './keys';
import { invalidateResources } from './writes';

const ACCESS_ERROR_CODES = ['forbidden', 'not_found'];

// After a write has failed with one of these error or field error codes, the cache can be outdated.
const STALE_DATA_ERROR_CODES = [
  'balance_changed',
  'charge_voided',
  'feed_state_changed',
  'invalid_move',
  'invalid_transition',
  'mail_quota_exceeded',
  'not_a_member',
  'not_found',
  'nothing_to_settle',
  'only_fee_allowed',
  'outcome_unknown',
  'overlap',
  'overpayment',
  'payment_refunded',
  'refund_exceeds_paid',
  'returning_guests_changed',
  'settlement_changed',
  'stay_in_other_group',
  'version_conflict',
];

function isStaleDataError(error) {
  const errors = [error, ...(error.details?.fieldErrors ?? [])];
  return errors.some(({ code }) => STALE_DATA_ERROR_CODES.includes(code));
}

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
        if (isStaleDataError(error)) invalidateChangedResources(mutation);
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
