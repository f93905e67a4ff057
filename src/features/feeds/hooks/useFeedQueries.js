import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { fetchDoubleBookings } from '../../../services/feedEvents';
import { fetchFeed, fetchFeeds } from '../../../services/feeds';
import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { fetchAvailability } from '../../../services/reservations';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

const HEALTH_REFETCH_INTERVAL_MS = 60_000;

/** A poll that changes nothing sends no live update, so a visible screen asks for its time. */
function useHealthRefetchInterval() {
  return useIsFocused() && HEALTH_REFETCH_INTERVAL_MS;
}

export function useFeedsQuery() {
  const property = useCurrentProperty();
  const query = useQuery({
    queryKey: ['property', property.id, 'feeds'],
    queryFn: () => fetchFeeds(property.id),
    refetchInterval: useHealthRefetchInterval(),
    ...PERSISTED_QUERY,
  });
  useRefetchOnFocus(query);
  return query;
}

/** The data has the secret export address, so it is neither persisted nor kept in memory. */
export function useFeedQuery(feedId) {
  return useQuery({
    queryKey: ['property', useCurrentProperty().id, 'feed', feedId],
    queryFn: () => fetchFeed(feedId),
    refetchInterval: useHealthRefetchInterval(),
    gcTime: 0,
  });
}

export function useDoubleBookingsQuery() {
  const property = useCurrentProperty();
  return useQuery({
    queryKey: ['property', property.id, 'doubleBookings'],
    queryFn: () => fetchDoubleBookings(property.id),
    ...PERSISTED_QUERY,
  });
}

export function useFreeUnitsQuery({ arrival, departure, reservationId }) {
  const params = { propertyId: useCurrentProperty().id, arrival, departure, reservationId };
  return useQuery({
    queryKey: ['property', params.propertyId, 'availability', params],
    queryFn: () => fetchAvailability(params),
    select: (quotes) => quotes.filter((quote) => quote.isFree),
  });
}
