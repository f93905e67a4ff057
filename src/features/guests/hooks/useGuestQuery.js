import { useQuery } from '@tanstack/react-query';

import { fetchGuest } from '../../../services/guests';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

/** The response holds the document number, so it is not persisted and is dropped with its form. */
export function buildGuestQuery(propertyId, guestId) {
  return {
    queryKey: ['property', propertyId, 'guest', guestId],
    queryFn: () => fetchGuest(guestId),
    gcTime: 0,
  };
}

export function useGuestQuery(guestId) {
  return useQuery(buildGuestQuery(useCurrentProperty().id, guestId));
}
