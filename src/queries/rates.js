import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import { usePreviousDataWhileOnline } from './queryOptions';
import * as resources from './resources';
import { buildCreation, buildWrite } from './writes';
import {
  applyBulkEdit,
  createSeason,
  deleteSeason,
  fetchGaps,
  fetchRateEdits,
  fetchSeasons,
  fetchStayDiscounts,
  previewBulkEdit,
  replaceStayDiscounts,
  undoBulkEdit,
} from '../services/rates';
import { usePropertyId } from '../stores/currentPropertyContext';

const RATE_VIEWS = [...resources.INVENTORY_VIEWS, resources.RATE_EDITS];

function usePropertyResource(resource, fetchResource) {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resource),
    queryFn: () => fetchResource(propertyId),
  });
}

export function useRateEditsQuery() {
  return usePropertyResource(resources.RATE_EDITS, fetchRateEdits);
}

export function useGapsQuery() {
  return usePropertyResource(resources.GAPS, fetchGaps);
}

export function useSeasonsQuery() {
  return usePropertyResource(resources.SEASONS, fetchSeasons);
}

export function useStayDiscountsQuery() {
  return usePropertyResource(resources.STAY_DISCOUNTS, fetchStayDiscounts);
}

/** `request` is a BulkEditRequest without `propertyId`. The query has no data while it is null. */
export function useBulkEditPreviewQuery(request) {
  const propertyId = usePropertyId();
  const placeholderData = usePreviousDataWhileOnline();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.BULK_EDIT_PREVIEW, request),
    queryFn: () => previewBulkEdit({ ...request, propertyId }),
    enabled: request !== null,
    placeholderData: request ? placeholderData : undefined,
    // A cached preview would show the old prices from before the last edit.
    gcTime: 0,
  });
}

/** Sets absolute values for a fixed selection of days, so a changed retry replaces the first result. */
export function buildRateUpdate(propertyId) {
  return buildWrite(RATE_VIEWS, (request, key) => applyBulkEdit({ ...request, propertyId }, key));
}

export function buildBulkEdit(propertyId) {
  return {
    ...buildRateUpdate(propertyId),
    // A second edit would leave the first one's other days changed, or add to its price change.
    keepsFirstResult: () => true,
  };
}

/** The body is the edit's id. */
export function buildBulkEditUndo() {
  return {
    ...buildWrite(RATE_VIEWS, undoBulkEdit),
    getSubject: (editId) => `undo bulk edit ${editId}`,
  };
}

export function buildSeasonCreation(propertyId) {
  return buildCreation([resources.SEASONS], (values, key) =>
    createSeason({ ...values, propertyId }, key),
  );
}

export function buildSeasonDeletion(seasonId) {
  return buildWrite([resources.SEASONS], (_, key) => deleteSeason(seasonId, key));
}

export function buildStayDiscountUpdate(propertyId) {
  return buildWrite([...resources.INVENTORY_VIEWS, resources.STAY_DISCOUNTS], (values, key) =>
    replaceStayDiscounts({ ...values, propertyId }, key),
  );
}
