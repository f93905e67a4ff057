import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import {
  PAGED_QUERY,
  PERSISTED_QUERY,
  usePreviousDataWhileOnline,
  useRetryWhileFocused,
} from './queryOptions';
import * as resources from './resources';
import { fetchHistory, fetchReservation, fetchReservations } from '../services/reservations';
import { usePropertyId } from '../stores/currentPropertyContext';

export function buildReservationQuery(propertyId, reservationId) {
  return {
    queryKey: buildPropertyKey(propertyId, resources.RESERVATION, reservationId),
    queryFn: () => fetchReservation(reservationId),
    ...PERSISTED_QUERY,
  };
}

/** Caches the ReservationDetail that a write returned, so that its screen shows it at once. */
export function cacheReservation(queryClient, reservation) {
  const { queryKey } = buildReservationQuery(reservation.propertyId, reservation.id);
  queryClient.setQueryData(queryKey, reservation);
}

/** Resolves when the displayed detail of `reservation` has been fetched again. */
export function invalidateReservation(queryClient, { propertyId, id }) {
  const { queryKey } = buildReservationQuery(propertyId, id);
  return queryClient.invalidateQueries({ queryKey });
}

export function useReservationQuery(reservationId, options) {
  return useQuery({ ...buildReservationQuery(usePropertyId(), reservationId), ...options });
}

/** Bypasses the cached detail, because a stale `version` would cause a version conflict. */
export function useUncachedReservationQuery(reservationId) {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.UNCACHED_RESERVATION, reservationId),
    queryFn: () => fetchReservation(reservationId),
    gcTime: 0,
  });
}

function mergePages({ pages }) {
  const { totalCount, isCountCapped, balanceTotal } = pages[0];
  const reservations = pages.flatMap((page) => page.items);
  return { reservations, totalCount, isCountCapped, balanceTotal };
}

/** `filters` are query parameters of `GET /reservations`. Searches are not kept offline. */
export function useReservationListQuery(filters) {
  const propertyId = usePropertyId();
  return useInfiniteQuery({
    queryKey: buildPropertyKey(propertyId, resources.RESERVATIONS, filters),
    queryFn: ({ pageParam }) => fetchReservations({ propertyId, ...filters, cursor: pageParam }),
    ...PAGED_QUERY,
    select: mergePages,
    enabled: useRetryWhileFocused(),
    placeholderData: usePreviousDataWhileOnline(),
    ...(filters.q ? {} : PERSISTED_QUERY),
  });
}

/** The query's data is the list of the entries loaded so far, newest first. */
export function useHistoryQuery(reservationId) {
  return useInfiniteQuery({
    queryKey: buildPropertyKey(usePropertyId(), resources.HISTORY, reservationId),
    queryFn: ({ pageParam }) => fetchHistory(reservationId, pageParam),
    ...PAGED_QUERY,
    ...PERSISTED_QUERY,
  });
}

/** Returns the newest cached version of each reservation, latest arrival first. */
export function listCachedReservations(queryClient, propertyId) {
  const listCachedData = (resource) =>
    queryClient
      .getQueriesData({ queryKey: buildPropertyKey(propertyId, resource) })
      .flatMap(([, data]) => data ?? []);
  const pages = listCachedData(resources.RESERVATIONS).flatMap((list) => list.pages);
  // RESERVATION queries come first, because only their data has `guests`.
  const copies = [...listCachedData(resources.RESERVATION), ...pages.flatMap((page) => page.items)];

  const reservationsById = new Map();
  for (const copy of copies) {
    const newestVersion = reservationsById.get(copy.id)?.version ?? 0;
    if (copy.version > newestVersion) reservationsById.set(copy.id, copy);
  }
  return [...reservationsById.values()].sort(
    (first, second) => Date.parse(second.arrival) - Date.parse(first.arrival),
  );
}

/** Resolves when the cached detail of `reservation` includes a write that has just succeeded. */
export function waitForReservation(queryClient, { propertyId, id }) {
  const { queryKey } = buildReservationQuery(propertyId, id);
  return queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
}
