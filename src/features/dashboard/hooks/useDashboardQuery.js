import { useQuery } from '@tanstack/react-query';

import { fetchDashboard } from '../../../services/dashboard';
import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

export function buildDashboardQuery(propertyId, date) {
  return {
    queryKey: ['property', propertyId, 'dashboard', date],
    queryFn: () => fetchDashboard(propertyId, date),
    ...PERSISTED_QUERY,
  };
}

export function useDashboardQuery(date) {
  return useQuery(buildDashboardQuery(useCurrentProperty().id, date));
}
