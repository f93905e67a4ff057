import { useInfiniteQuery } from '@tanstack/react-query';

import { useRetryWhileFocused } from '../../../hooks/useRetryWhileFocused';
import { fetchNotifications } from '../../../services/notifications';
import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { PAGED_QUERY } from '../../../services/pagedQuery';
import { NOTIFICATIONS_QUERY_KEY } from '../../../services/queryKeys';

/** The query's data is the list of the notifications loaded so far, newest first. */
export function useInboxQuery() {
  return useInfiniteQuery({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'inbox'],
    queryFn: ({ pageParam }) => fetchNotifications(pageParam),
    ...PAGED_QUERY,
    enabled: useRetryWhileFocused(),
    ...PERSISTED_QUERY,
  });
}
