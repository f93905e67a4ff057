import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchHistory } from '../../../services/history';
import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { PAGED_QUERY } from '../../../services/pagedQuery';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

/** The query's data is the list of the entries loaded so far, newest first. */
export function useHistoryQuery(reservationId) {
  return useInfiniteQuery({
    queryKey: ['property', useCurrentProperty().id, 'history', reservationId],
    queryFn: ({ pageParam }) => fetchHistory(reservationId, pageParam),
    ...PAGED_QUERY,
    ...PERSISTED_QUERY,
  });
}
