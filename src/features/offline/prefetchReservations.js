import { PERSISTED_QUERY } from '../../services/offlineCache';
import { fetchOfflineReservations } from '../../services/offlineReservations';
import { shiftDate } from '../../utils/dates';
import { buildChannelsQuery } from '../channels/hooks/useChannelsQuery';
import { buildDashboardQuery } from '../dashboard/hooks/useDashboardQuery';
import { buildUnitsQuery } from '../properties/hooks/useUnitsQuery';
import { buildReservationQuery } from '../reservations/hooks/useReservationQuery';

function storeReservation(queryClient, reservation, requestedAt) {
  const { queryKey } = buildReservationQuery(reservation.propertyId, reservation.id);
  // A write that finished while the request was in flight has cached newer data.
  if (queryClient.getQueryState(queryKey)?.dataUpdatedAt > requestedAt) return;
  queryClient.setQueryData(queryKey, reservation, { updatedAt: requestedAt });
}

/** Caches the Dashboard and every reservation of `today` and the next day, and the filter options. */
export async function prefetchReservations(queryClient, propertyId, today) {
  const queries = [
    buildDashboardQuery(propertyId, today),
    buildDashboardQuery(propertyId, shiftDate(today, 1)),
    buildChannelsQuery(propertyId),
    buildUnitsQuery(propertyId),
  ];
  await Promise.all(queries.map((query) => queryClient.query(query)));
  const requestedAt = Date.now();
  const reservations = await fetchOfflineReservations(propertyId);

  const queryKey = ['property', propertyId, 'reservation'];
  // setQueryData creates a query from the defaults of its key.
  queryClient.setQueryDefaults(queryKey, PERSISTED_QUERY);
  reservations.forEach((reservation) => storeReservation(queryClient, reservation, requestedAt));
  // Opening a reservation while online still reads it from the server.
  await queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}
