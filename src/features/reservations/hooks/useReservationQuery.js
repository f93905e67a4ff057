import { useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { fetchReservation } from '../../../services/reservations';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

export function buildReservationQuery(propertyId, reservationId) {
  return {
    queryKey: ['property', propertyId, 'reservation', reservationId],
    queryFn: () => fetchReservation(reservationId),
    ...PERSISTED_QUERY,
  };
}

/** Caches the ReservationDetail that a write returned, so that its screen shows it at once. */
export function cacheReservation(queryClient, reservation) {
  const { queryKey } = buildReservationQuery(reservation.propertyId, reservation.id);
  queryClient.setQueryData(queryKey, reservation);
}

export function useReservationQuery(reservationId, options) {
  return useQuery({ ...buildReservationQuery(useCurrentProperty().id, reservationId), ...options });
}

/** Bypasses the cached detail, because editing a stale version would end in a conflict. */
export function useUncachedReservationQuery(reservationId) {
  const propertyId = useCurrentProperty().id;
  return useQuery({
    queryKey: ['property', propertyId, 'uncachedReservation', reservationId],
    queryFn: () => fetchReservation(reservationId),
    gcTime: 0,
  });
}
