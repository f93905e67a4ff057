import { useQuery } from '@tanstack/react-query';

import { useCurrentProperty } from './useCurrentProperty';
import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { fetchUnits } from '../../../services/units';

export function useUnitsQuery(options) {
  const property = useCurrentProperty();
  return useQuery({
    queryKey: ['property', property.id, 'units'],
    queryFn: () => fetchUnits(property.id),
    ...PERSISTED_QUERY,
    ...options,
  });
}
