import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import * as resources from './resources';
import { buildCreation, buildEdit, buildWrite } from './writes';
import {
  createUnitGroup,
  deleteUnitGroup,
  fetchUnitGroups,
  updateUnitGroup,
} from '../services/unitGroups';
import { usePropertyId } from '../stores/currentPropertyContext';

const GROUP_VIEWS = [
  resources.AVAILABILITY,
  resources.CALENDAR,
  resources.STATISTICS,
  resources.UNIT_GROUPS,
  resources.UNITS,
];

export function useUnitGroupsQuery() {
  const propertyId = usePropertyId();
  return useQuery({
    queryKey: buildPropertyKey(propertyId, resources.UNIT_GROUPS),
    queryFn: () => fetchUnitGroups(propertyId),
  });
}

export function buildUnitGroupCreation(propertyId) {
  return buildCreation(GROUP_VIEWS, (values, key) =>
    createUnitGroup({ ...values, propertyId }, key),
  );
}

export function buildUnitGroupUpdate(groupId) {
  return buildEdit(GROUP_VIEWS, (values, key) => updateUnitGroup(groupId, values, key));
}

export function buildUnitGroupDeletion(groupId) {
  return buildWrite(GROUP_VIEWS, (_, key) => deleteUnitGroup(groupId, key));
}
