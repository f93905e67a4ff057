import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import { PERSISTED_QUERY } from './queryOptions';
import * as resources from './resources';
import { buildCreation, buildEdit, buildWrite } from './writes';
import {
  createUnit,
  deactivateUnit,
  fetchUnits,
  reactivateUnit,
  reorderUnits,
  updateUnit,
} from '../services/units';
import { usePropertyId } from '../stores/currentPropertyContext';

const UNIT_VIEWS = [
  resources.FEEDS,
  resources.UNIT_GROUPS,
  resources.UNITS,
  ...resources.RESERVATION_VIEWS,
];

export function buildUnitsQuery(propertyId) {
  return {
    queryKey: buildPropertyKey(propertyId, resources.UNITS),
    queryFn: () => fetchUnits(propertyId),
    ...PERSISTED_QUERY,
  };
}

export function useUnitsQuery(options) {
  return useQuery({ ...buildUnitsQuery(usePropertyId()), ...options });
}

export function buildUnitCreation(propertyId) {
  return buildCreation(UNIT_VIEWS, (values, key) => createUnit({ propertyId, ...values }, key));
}

export function buildUnitUpdate(unitId) {
  return buildEdit(UNIT_VIEWS, (values, key) => updateUnit(unitId, values, key));
}

export function buildUnitReordering(propertyId) {
  return buildWrite(UNIT_VIEWS, (order, key) => reorderUnits({ propertyId, ...order }, key));
}

export function buildUnitDeactivation(unitId) {
  return buildWrite(UNIT_VIEWS, (values, key) => deactivateUnit(unitId, values, key));
}

export function buildUnitReactivation(unitId) {
  return buildWrite(UNIT_VIEWS, (_, key) => reactivateUnit(unitId, key));
}
