import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import { PERSISTED_QUERY, useRetryWhileFocused } from './queryOptions';
import * as resources from './resources';
import { fetchStatistics } from '../services/statistics';
import { usePropertyId } from '../stores/currentPropertyContext';
import { countDaysBetween } from '../utils/dates';

// The daily values of longer periods would fill the offline cache.
const MAX_PERSISTED_DAY_COUNT = 366;

export function useStatisticsQuery(period) {
  const propertyId = usePropertyId();
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.STATISTICS, period),
    queryFn: () => fetchStatistics(propertyId, period),
    enabled: useRetryWhileFocused(),
    ...(dayCount <= MAX_PERSISTED_DAY_COUNT ? PERSISTED_QUERY : {}),
  });
}
