import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import { PERSISTED_QUERY, useRetryWhileFocused } from './queryOptions';
import * as resources from './resources';
import { buildWrite } from './writes';
import { fetchDashboard, fetchPropertyDays } from '../services/dashboard';
import { updateProperty } from '../services/properties';
import { useIsOffline } from '../stores/connectionStore';
import { usePropertyId } from '../stores/currentPropertyContext';

export function buildDashboardQuery(propertyId, date) {
  return {
    queryKey: buildPropertyKey(propertyId, resources.DASHBOARD, date),
    queryFn: () => fetchDashboard(propertyId, date),
    ...PERSISTED_QUERY,
  };
}

/** While `date` loads, the same property's previous date is the placeholder data. */
export function useDashboardQuery(date) {
  const propertyId = usePropertyId();
  const isOffline = useIsOffline();
  return useQuery({
    ...buildDashboardQuery(propertyId, date),
    enabled: useRetryWhileFocused(),
    placeholderData: (previousData, previousQuery) =>
      !isOffline && previousQuery?.queryKey.includes(propertyId) ? previousData : undefined,
  });
}

/** Today's figures of each property. They are not persisted, because they hold no date. */
export function usePropertyDaysQuery({ enabled }) {
  return useQuery({
    queryKey: [resources.DASHBOARD, 'properties'],
    queryFn: fetchPropertyDays,
    enabled,
  });
}

export function buildFirstStepsHiding(propertyId) {
  return buildWrite([resources.DASHBOARD], (_body, key) =>
    updateProperty(propertyId, { firstStepsHidden: true }, key),
  );
}
