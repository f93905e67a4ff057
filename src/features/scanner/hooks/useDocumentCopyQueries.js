import { useQuery } from '@tanstack/react-query';

import { fetchDocumentCopies, fetchDocumentCopy } from '../../../services/documents';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

export function useDocumentCopiesQuery(guestId) {
  const propertyId = useCurrentProperty().id;
  return useQuery({
    queryKey: ['property', propertyId, 'documentCopies', guestId],
    queryFn: () => fetchDocumentCopies(guestId),
  });
}

/** The photo is not persisted, and is dropped with its screen. A copy never changes. */
export function useDocumentCopyQuery(copyId) {
  const propertyId = useCurrentProperty().id;
  return useQuery({
    queryKey: ['property', propertyId, 'documentCopy', copyId],
    queryFn: () => fetchDocumentCopy(copyId),
    staleTime: 'static',
    gcTime: 0,
  });
}
