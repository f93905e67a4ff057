import { useQuery } from '@tanstack/react-query';

import * as resources from './resources';
import { buildWrite } from './writes';
import { changeEmail, fetchDeletionPreview, syncAccount, updateAccount } from '../services/account';
import { revokePendingTokens } from '../services/auth';

/** As a query, it runs again after another phone's write and on return to the foreground. */
export function useAccountSync() {
  useQuery({
    queryKey: [resources.ACCOUNT],
    queryFn: ({ signal }) => syncAccount(signal).then(() => null),
  });
}

/** As a query, it runs at launch, and again with the others until the connection has returned. */
export function usePendingTokenRevocation() {
  useQuery({
    queryKey: [resources.TOKEN_REVOCATION],
    queryFn: () => revokePendingTokens().then(() => null),
  });
}

/** `gcTime` is 0, so that the user never confirms a deletion from a cached preview. */
export function useDeletionPreviewQuery() {
  return useQuery({
    queryKey: [resources.ACCOUNT_DELETION],
    queryFn: fetchDeletionPreview,
    gcTime: 0,
  });
}

export function buildAccountUpdate() {
  return buildWrite([resources.ACCOUNT, resources.HISTORY, resources.TEAM], updateAccount);
}

export function buildEmailChange() {
  return {
    ...buildWrite([resources.ACCOUNT, resources.RECEIVED_INVITE, resources.TEAM], changeEmail),
    // The first request has used the mailed code.
    keepsFirstResult: () => true,
  };
}
