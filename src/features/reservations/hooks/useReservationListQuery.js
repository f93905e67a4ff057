import { useInfiniteQuery } from '@tanstack/react-query';

import { usePreviousDataWhileOnline } from '../../../hooks/usePreviousDataWhileOnline';
import { useRetryWhileFocused } from '../../../hooks/useRetryWhileFocused';
import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { PAGED_QUERY } from '../../../services/pagedQuery';
import { fetchReservations } from '../../../services/reservations';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

function mergePages({ pages }) {
  const { totalCount, isCountCapped } = pages[0];
  return { reservations: pages.flatMap((page) => page.items), totalCount, isCountCapped };
}

/** `filters` are query parameters of `GET /reservations`. Searches are not kept offline. */
export function useReservationListQuery(filters) {
  const propertyId = useCurrentProperty().id;
  return useInfiniteQuery({
    queryKey: ['property', propertyId, 'reservations', filters],
    queryFn: ({ pageParam }) => fetchReservations({ propertyId, ...filters, cursor: pageParam }),
    ...PAGED_QUERY,
    select: mergePages,
    enabled: useRetryWhileFocused(),
    placeholderData: usePreviousDataWhileOnline(),
    ...(filters.q ? {} : PERSISTED_QUERY),
  });
}
