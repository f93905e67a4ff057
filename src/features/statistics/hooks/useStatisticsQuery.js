import { useQuery } from '@tanstack/react-query';

import { useRetryWhileFocused } from '../../../hooks/useRetryWhileFocused';
import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { fetchStatistics } from '../../../services/statistics';
import { countDaysBetween } from '../../../utils/dates';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

// The daily values of longer periods would fill the offline cache.
const MAX_PERSISTED_DAY_COUNT = 366;

export function useStatisticsQuery(period) {
  const propertyId = useCurrentProperty().id;
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  return useQuery({
    queryKey: ['property', propertyId, 'statistics', period],
    queryFn: () => fetchStatistics(propertyId, period),
    enabled: useRetryWhileFocused(),
    ...(dayCount <= MAX_PERSISTED_DAY_COUNT ? PERSISTED_QUERY : {}),
  });
}
