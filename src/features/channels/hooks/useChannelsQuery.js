import { useQuery } from '@tanstack/react-query';

import { fetchChannels } from '../../../services/channels';
import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

export function buildChannelsQuery(propertyId) {
  return {
    queryKey: ['property', propertyId, 'channels'],
    queryFn: () => fetchChannels(propertyId),
    ...PERSISTED_QUERY,
  };
}

export function useChannelsQuery(options) {
  return useQuery({ ...buildChannelsQuery(useCurrentProperty().id), ...options });
}
