import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import { PERSISTED_QUERY } from './queryOptions';
import * as resources from './resources';
import { buildCreation, buildEdit, buildWrite } from './writes';
import { createExtra, deleteExtra, fetchExtras, updateExtra } from '../services/extras';
import { usePropertyId } from '../stores/currentPropertyContext';

const EXTRA_VIEWS = [resources.EXTRAS, resources.PROPOSED_CHARGES, resources.AVAILABILITY];

export function useExtrasQuery() {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.EXTRAS),
    queryFn: () => fetchExtras(propertyId),
    ...PERSISTED_QUERY,
  });
}

export function buildExtraCreation(propertyId) {
  return buildCreation(EXTRA_VIEWS, (values, key) => createExtra({ ...values, propertyId }, key));
}

export function buildExtraUpdate(extraId) {
  return buildEdit(EXTRA_VIEWS, (values, key) => updateExtra(extraId, values, key));
}

export function buildExtraDeletion(extraId) {
  return buildWrite(EXTRA_VIEWS, (_, key) => deleteExtra(extraId, key));
}
