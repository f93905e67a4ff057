import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import * as resources from './resources';
import { fetchMoveQuotes } from '../services/reservationActions';
import { fetchAlternatives, fetchAvailability, fetchFullNights } from '../services/reservations';
import { usePropertyId } from '../stores/currentPropertyContext';
import { shiftDate, shiftMonth } from '../utils/dates';

// `gcTime` is 0, because a form proposes a unit and a price from the first result that it gets.

function buildAvailabilityQuery(propertyId, params) {
  return {
    queryKey: buildPropertyKey(propertyId, resources.AVAILABILITY, params),
    queryFn: () => fetchAvailability({ propertyId, ...params }),
    gcTime: 0,
  };
}

/** `params` are query parameters of `GET /availability`, without `propertyId`. */
export function useAvailabilityQuery(params, options) {
  return useQuery({ ...buildAvailabilityQuery(usePropertyId(), params), ...options });
}

/** Runs `useAvailabilityQuery` for each item of `paramsList`. */
export function useAvailabilityQueries(paramsList) {
  const propertyId = usePropertyId();
  return useQueries({
    queries: paramsList.map((params) => buildAvailabilityQuery(propertyId, params)),
  });
}

/** `params` are query parameters of `GET /availability/alternatives`, without `propertyId`. */
export function useAlternativesQuery(params) {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.AVAILABILITY, 'alternatives', params),
    queryFn: () => fetchAlternatives({ propertyId, ...params }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** The nights of the month that starts on `month` on which no unit for `partySize` is free. */
export function useFullNightsQuery(month, partySize) {
  const propertyId = usePropertyId();
  const params = { from: month, to: shiftDate(shiftMonth(month, 1), -1), partySize };
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.AVAILABILITY, 'fullNights', params),
    queryFn: () => fetchFullNights({ propertyId, ...params }),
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
