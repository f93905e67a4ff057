import { useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { fetchProperties } from '../../../services/properties';

export const PROPERTIES_QUERY_KEY = ['properties'];

export function usePropertiesQuery() {
  return useQuery({ queryKey: PROPERTIES_QUERY_KEY, queryFn: fetchProperties, ...PERSISTED_QUERY });
}
