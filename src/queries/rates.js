import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import * as resources from './resources';
import { buildWrite } from './writes';
import { applyBulkEdit, previewBulkEdit } from '../services/rates';
import { usePropertyId } from '../stores/currentPropertyContext';

/** `request` is a BulkEditRequest without `propertyId`. The query has no data while disabled. */
export function useBulkEditPreviewQuery(request, { enabled }) {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.BULK_EDIT_PREVIEW, request),
    queryFn: () => previewBulkEdit({ ...request, propertyId }),
    enabled,
    placeholderData: enabled ? keepPreviousData : undefined,
  });
}

/** Sets absolute values for a fixed selection of days, so a changed retry replaces the first result. */
export function buildRateUpdate(propertyId) {
  return buildWrite(resources.INVENTORY_VIEWS, (request, key) =>
    applyBulkEdit({ ...request, propertyId }, key),
  );
}

export function buildBulkEdit(propertyId) {
  return {
    ...buildRateUpdate(propertyId),
    // A second edit would leave the first one's other days changed, or add to its price change.
    keepsFirstResult: () => true,
  };
}
