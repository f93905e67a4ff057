import { useQuery } from '@tanstack/react-query';

import { fetchProperty } from '../../../services/properties';

/** Forms take their initial values from this query, so its data is not kept between screens. */
export function usePropertyQuery(propertyId) {
  return useQuery({
    queryKey: ['property', propertyId, 'detail'],
    queryFn: () => fetchProperty(propertyId),
    gcTime: 0,
  });
}
