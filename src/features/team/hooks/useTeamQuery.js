import { useQuery } from '@tanstack/react-query';

import { useRetryWhileFocused } from '../../../hooks/useRetryWhileFocused';
import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { fetchTeam } from '../../../services/team';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

export function useTeamQuery() {
  const property = useCurrentProperty();
  return useQuery({
    queryKey: ['property', property.id, 'team'],
    queryFn: () => fetchTeam(property.id),
    enabled: useRetryWhileFocused(),
    ...PERSISTED_QUERY,
  });
}
