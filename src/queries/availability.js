import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import * as resources from './resources';
import { fetchMoveQuotes } from '../services/reservationActions';
import { fetchAvailability } from '../services/reservations';
import { usePropertyId } from '../stores/currentPropertyContext';

// `gcTime` is 0, because a form proposes a unit and a price from the first result that it gets.

/** `params` are query parameters of `GET /availability`, without `propertyId`. */
export function useAvailabilityQuery(params, options) {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.AVAILABILITY, params),
    queryFn: () => fetchAvailability({ propertyId, ...params }),
    gcTime: 0,
    ...options,
  });
}

export function useMoveQuotesQuery(reservationId, fromDate) {
  return useQuery({
    queryKey: buildPropertyKey(usePropertyId(), resources.MOVE_QUOTES, reservationId, fromDate),
    queryFn: () => fetchMoveQuotes(reservationId, fromDate),
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}
