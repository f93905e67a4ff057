import { useQueryClient } from '@tanstack/react-query';

import { useIsOffline } from '../../../stores/connectionStore';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { listCachedReservations, matchesFilters } from '../cachedReservations';

/** Returns the cached reservations that match `filters`, if `listQuery` has no data offline. */
export function useOfflineMatches(listQuery, filters) {
  const queryClient = useQueryClient();
  const property = useCurrentProperty();
  const isOffline = useIsOffline();
  if (!isOffline || listQuery.data !== undefined) return [];
  return listCachedReservations(queryClient, property.id).filter((reservation) =>
    matchesFilters(reservation, filters, property.timeZone),
  );
}
