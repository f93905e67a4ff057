import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentProperty, useHasPermission } from './currentProperty';
import { useToday } from './useToday';
import { prefetchReservations } from '../queries/offlinePrefetch';
import { getIsOffline } from '../stores/connectionStore';

// The first check is also the delay that lets the first screen load before the prefetch.
const CHECK_INTERVAL_MS = 3000;
const REFRESH_INTERVAL_MS = 5 * 60_000;
const RETRY_INTERVAL_MS = 60_000;

/** Keeps today's and tomorrow's reservations cached. It runs on a timer, so writes do not repeat it. */
export function useReservationPrefetch() {
  const queryClient = useQueryClient();
  const propertyId = useCurrentProperty().id;
  const today = useToday();
  const canViewReservations = useHasPermission('view_reservations');

  useEffect(() => {
    if (!canViewReservations) return undefined;
    let dueAt = 0;
    async function prefetchIfDue() {
      if (getIsOffline() || Date.now() < dueAt) return;
      dueAt = Date.now() + REFRESH_INTERVAL_MS;
      try {
        await prefetchReservations(queryClient, propertyId, today);
      } catch {
        dueAt = Date.now() + RETRY_INTERVAL_MS;
      }
    }
    const interval = setInterval(prefetchIfDue, CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [queryClient, propertyId, today, canViewReservations]);
}
