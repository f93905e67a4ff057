import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { fetchReservations } from '../../../services/reservations';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

function mergePages({ pages }) {
  return { reservations: pages.flatMap((page) => page.items), totalCount: pages[0].totalCount };
}

/** `filters` are query parameters of `GET /reservations`. Searches are not kept offline. */
export function useReservationListQuery(filters) {
  const propertyId = useCurrentProperty().id;
  return useInfiniteQuery({
    queryKey: ['property', propertyId, 'reservations', filters],
    queryFn: ({ pageParam }) => fetchReservations({ propertyId, ...filters, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    placeholderData: keepPreviousData,
    ...(filters.q ? {} : PERSISTED_QUERY),
  });
}
