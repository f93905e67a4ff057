import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import * as resources from './resources';
import { buildWrite } from './writes';
import { deleteDocumentCopy, fetchDocumentCopies, fetchDocumentCopy } from '../services/documents';
import { usePropertyId } from '../stores/currentPropertyContext';

export function useDocumentCopiesQuery(guestId) {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.DOCUMENT_COPIES, guestId),
    queryFn: () => fetchDocumentCopies(guestId),
  });
}

/** The response holds the photo, so it is not persisted and `gcTime` is 0. It is never stale. */
export function useDocumentCopyQuery(copyId) {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.DOCUMENT_COPY, copyId),
    queryFn: () => fetchDocumentCopy(copyId),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function buildDocumentCopyDeletion(copyId) {
  return buildWrite([resources.DOCUMENT_COPIES], (_, key) => deleteDocumentCopy(copyId, key));
}
