import { useQuery } from '@tanstack/react-query';

import { fetchChannels } from '../../../services/channels';
import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

export function useChannelsQuery(options) {
  const property = useCurrentProperty();
  return useQuery({
    queryKey: ['property', property.id, 'channels'],
    queryFn: () => fetchChannels(property.id),
    ...PERSISTED_QUERY,
    ...options,
  });
}
