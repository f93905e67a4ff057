import { useEffect } from 'react';

import { refreshStaleFeeds } from '../../../services/feeds';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

/** Has the server read the channels' calendars now. New bookings arrive as a live update. */
export function useStaleFeedRefresh() {
  const propertyId = useCurrentProperty().id;
  useEffect(() => {
    // After a failure, the scheduled poll still follows within minutes.
    refreshStaleFeeds(propertyId).catch(() => {});
  }, [propertyId]);
}
