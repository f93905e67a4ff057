import { noop, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePreviousDataWhileOnline } from '../../../hooks/usePreviousDataWhileOnline';
import { useRetryWhileFocused } from '../../../hooks/useRetryWhileFocused';
import { fetchCalendar } from '../../../services/calendar';
import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { useIsOffline } from '../../../stores/connectionStore';
import { shiftDate } from '../../../utils/dates';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { PAGE_DAY_COUNT } from '../gridMetrics';

export function getCalendarQueryKey(propertyId) {
  return ['property', propertyId, 'calendar'];
}

function buildPageQuery(propertyId, from) {
  return {
    queryKey: [...getCalendarQueryKey(propertyId), from],
    queryFn: () => fetchCalendar({ propertyId, from, to: shiftDate(from, PAGE_DAY_COUNT - 1) }),
    ...PERSISTED_QUERY,
  };
}

function listNeighbourStartDates(startDate) {
  return [shiftDate(startDate, PAGE_DAY_COUNT), shiftDate(startDate, -PAGE_DAY_COUNT)];
}

/** Loads the page at `startDate`, then prefetches the pages before and after it. */
export function useCalendarQuery({ startDate, defaultStartDate }) {
  const queryClient = useQueryClient();
  const propertyId = useCurrentProperty().id;
  const isOffline = useIsOffline();
  const pageQuery = useQuery({
    ...buildPageQuery(propertyId, startDate),
    enabled: useRetryWhileFocused(),
    placeholderData: usePreviousDataWhileOnline(),
  });
  const isLoaded = pageQuery.isSuccess && !pageQuery.isFetching && !isOffline;

  useEffect(() => {
    if (!isLoaded) return;
    for (const date of listNeighbourStartDates(startDate)) {
      queryClient.query(buildPageQuery(propertyId, date)).catch(noop);
    }
    // A page of 200 units is about 200 kB, so browsing would soon fill the offline cache.
    const keptDates = [startDate, defaultStartDate].flatMap((date) => [
      date,
      ...listNeighbourStartDates(date),
    ]);
    queryClient.removeQueries({
      queryKey: getCalendarQueryKey(propertyId),
      predicate: ({ queryKey }) => !keptDates.includes(queryKey.at(-1)),
    });
  }, [queryClient, propertyId, startDate, defaultStartDate, isLoaded]);

  return pageQuery;
}
