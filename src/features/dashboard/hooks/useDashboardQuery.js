import { useQuery } from '@tanstack/react-query';

import { useRetryWhileFocused } from '../../../hooks/useRetryWhileFocused';
import { fetchDashboard } from '../../../services/dashboard';
import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { useIsOffline } from '../../../stores/connectionStore';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

export function buildDashboardQuery(propertyId, date) {
  return {
    queryKey: ['property', propertyId, 'dashboard', date],
    queryFn: () => fetchDashboard(propertyId, date),
    ...PERSISTED_QUERY,
  };
}

/** While `date` loads, the same property's previous date is the placeholder data. */
export function useDashboardQuery(date) {
  const propertyId = useCurrentProperty().id;
  const isOffline = useIsOffline();
  return useQuery({
    ...buildDashboardQuery(propertyId, date),
    enabled: useRetryWhileFocused(),
    placeholderData: (previousData, previousQuery) =>
      !isOffline && previousQuery?.queryKey.includes(propertyId) ? previousData : undefined,
  });
}
