import { useQuery } from '@tanstack/react-query';

import * as resources from './resources';
import { buildWrite } from './writes';
import { fetchDeletionPreview, updateAccount } from '../services/account';

/** `gcTime` is 0, so that the user never confirms a deletion from a cached preview. */
export function useDeletionPreviewQuery() {
  return useQuery({
    queryKey: [resources.ACCOUNT_DELETION],
    queryFn: fetchDeletionPreview,
    gcTime: 0,
  });
}

export function buildAccountUpdate() {
  return buildWrite([resources.HISTORY, resources.TEAM], updateAccount);
}
