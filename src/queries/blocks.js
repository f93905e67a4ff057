import { useQuery } from '@tanstack/react-query';

import { buildPropertyKey } from './keys';
import * as resources from './resources';
import { buildCreation, buildEdit, buildWrite } from './writes';
import { createBlock, deleteBlock, fetchAffectedRecords, updateBlock } from '../services/blocks';
import { usePropertyId } from '../stores/currentPropertyContext';

export function useAffectedRecordsQuery({ unitId, from, to }) {
  return useQuery({
    queryKey: buildPropertyKey(usePropertyId(), resources.AFFECTED_RESERVATIONS, unitId, from, to),
    queryFn: () => fetchAffectedRecords({ unitId, from, to }),
  });
}

export function buildBlockCreation() {
  return buildCreation(resources.INVENTORY_VIEWS, createBlock);
}

export function buildBlockUpdate(blockId) {
  return buildEdit(resources.INVENTORY_VIEWS, (values, key) => updateBlock(blockId, values, key), {
    linkedFields: ['from', 'to'],
  });
}

export function buildBlockDeletion(blockId) {
  return {
    ...buildWrite(resources.INVENTORY_VIEWS, (_, key) => deleteBlock(blockId, key)),
    getSubject: () => `delete ${blockId}`,
  };
}
