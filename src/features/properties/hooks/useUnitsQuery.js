import { useQuery } from '@tanstack/react-query';

import { useCurrentProperty } from './useCurrentProperty';
import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { fetchUnits } from '../../../services/units';

export function buildUnitsQuery(propertyId) {
  return {
    queryKey: ['property', propertyId, 'units'],
    queryFn: () => fetchUnits(propertyId),
    ...PERSISTED_QUERY,
  };
}

export function useUnitsQuery(options) {
  return useQuery({ ...buildUnitsQuery(useCurrentProperty().id), ...options });
}
