import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import { PERSISTED_QUERY } from './queryOptions';
import * as resources from './resources';
import { buildCreation, buildEdit } from './writes';
import { createGroup, fetchGroup, sendGroupAction, updateGroup } from '../services/groups';
import { usePropertyId } from '../stores/currentPropertyContext';

export function useGroupQuery(groupId) {
  return useQuery({
    queryKey: buildPropertyKey(usePropertyId(), resources.GROUP, groupId),
    queryFn: () => fetchGroup(groupId),
    ...PERSISTED_QUERY,
  });
}

export function buildGroupCreation(propertyId) {
  return buildCreation(resources.RESERVATION_VIEWS, (values, key) =>
    createGroup({ ...values, propertyId }, key),
  );
}

export function buildGroupUpdate(groupId) {
  return buildEdit([resources.GROUP], (values, key) => updateGroup(groupId, values, key));
}

/** `action` is that of `sendGroupAction`. */
export function buildGroupAction(groupId, action) {
  return buildCreation(resources.RESERVATION_VIEWS, (values, key) =>
    sendGroupAction(groupId, action, values, key),
  );
}
