import { useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { fetchProperties } from '../../../services/properties';
import { PROPERTIES_QUERY_KEY } from '../../../services/queryKeys';
import { eraseRevokedData } from '../../offline/revokedAccess';

async function loadProperties({ client, signal }) {
  const properties = await fetchProperties();
  // A superseded request may lack a property that the user has just added.
  if (!signal.aborted) {
    eraseRevokedData(client, client.getQueryData(PROPERTIES_QUERY_KEY) ?? [], properties);
  }
  return properties;
}

export function usePropertiesQuery() {
  return useQuery({ queryKey: PROPERTIES_QUERY_KEY, queryFn: loadProperties, ...PERSISTED_QUERY });
}
