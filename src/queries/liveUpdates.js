import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { NOTIFICATIONS_QUERY_KEY } from './keys';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { requestDeviceToken } from '../services/pushes';

const REFETCH_INTERVAL_MS = 400;

/** Invalidation does not restart a query's first request, whose response may predate the change. */
async function refetchAfterChange(queryClient) {
  const loadingQueries = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: (query) => query.state.data === undefined,
  });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

/** Registers this device for pushes, and refetches the queries when another device writes. */
export function useLiveUpdates() {
  const { pushService } = useDeviceServices();
  const queryClient = useQueryClient();
  const refetchQueries = useThrottledCallback(
    () => refetchAfterChange(queryClient),
    REFETCH_INTERVAL_MS,
  );

  // As a query, a failed registration is retried with the others when the connection returns.
  const { data: isRegistered = false } = useQuery({
    queryKey: ['deviceRegistration'],
    async queryFn({ signal }) {
      await pushService.registerDevice(await requestDeviceToken(pushService.platform, signal));
      return true;
    },
    enabled: (query) => !query.state.data,
  });

  useEffect(() => pushService.onChange(refetchQueries), [pushService, refetchQueries]);

  useEffect(
    () =>
      pushService.onReceive(() => {
        queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
      }),
    [pushService, queryClient],
  );

  return { isRegistered };
}
