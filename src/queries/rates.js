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

export function buildBulkEdit(propertyId) {
  return {
    ...buildWrite(resources.INVENTORY_VIEWS, (request, key) =>
      applyBulkEdit({ ...request, propertyId }, key),
    ),
    // A relative price change would be added to that of the first request.
    keepsFirstResult: ({ changes }) => Boolean(changes.priceChangePct ?? changes.priceChangeAmount),
  };
}
