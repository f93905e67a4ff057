import { clearInitialURL } from 'expo-linking';
import { useEffect } from 'react';

import { selectProperty } from '../../../stores/preferencesStore';

/** A link names only the reservation, so its property is selected once it has loaded. */
export function useReservationLink(route, reservation) {
  // React Navigation sets `path` only on a route that a link has opened.
  const linkedPropertyId = route.path && reservation?.propertyId;

  useEffect(() => {
    // A sign-in remounts the navigator, which would open the same link again.
    if (route.path) clearInitialURL();
  }, [route.path]);

  useEffect(() => {
    if (linkedPropertyId) selectProperty(linkedPropertyId);
  }, [linkedPropertyId]);
}
