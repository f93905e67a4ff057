import { buildChannelsQuery } from './channels';
import { buildDashboardQuery } from './dashboard';
import { buildHousekeepingQuery } from './housekeeping';
import { buildPropertyKey } from './keys';
import { PERSISTED_QUERY } from './queryOptions';
import { buildReservationQuery } from './reservations';
import * as resources from './resources';
import { buildUnitsQuery } from './units';
import { fetchOfflineReservations } from '../services/reservations';
import { shiftDate } from '../utils/dates';

function storeReservation(queryClient, reservation, requestedAt) {
  const { queryKey } = buildReservationQuery(reservation.propertyId, reservation.id);
  // A write that finished while the request was in flight has cached newer data.
  if (queryClient.getQueryState(queryKey)?.dataUpdatedAt > requestedAt) return;
  queryClient.setQueryData(queryKey, reservation, { updatedAt: requestedAt });
}

/**
 * Caches the Dashboard, the cleaning list and every reservation of `today` and the next day, and
 * the filter options.
 */
export async function prefetchReservations(queryClient, propertyId, today) {
  const queries = [
    buildDashboardQuery(propertyId, today),
    buildDashboardQuery(propertyId, shiftDate(today, 1)),
    buildHousekeepingQuery(propertyId),
    buildChannelsQuery(propertyId),
    buildUnitsQuery(propertyId),
  ];
  await Promise.all(queries.map((query) => queryClient.query(query)));
  const requestedAt = Date.now();
  const reservations = await fetchOfflineReservations(propertyId);

  const queryKey = buildPropertyKey(propertyId, resources.RESERVATION);
  // setQueryData creates a query from the defaults of its key.
  queryClient.setQueryDefaults(queryKey, PERSISTED_QUERY);
  reservations.forEach((reservation) => storeReservation(queryClient, reservation, requestedAt));
  // Marks the details as stale, so that `useReservationQuery` refetches one when it mounts.
  await queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}
