import { useQuery } from '@tanstack/react-query';

import { fetchReceivedInviteStatus } from '../../../services/team';

export const RECEIVED_INVITE_QUERY_KEY = ['receivedInvite'];

export function useReceivedInviteQuery({ enabled }) {
  return useQuery({
    queryKey: RECEIVED_INVITE_QUERY_KEY,
    queryFn: fetchReceivedInviteStatus,
    enabled,
    // A changed result would replace the stack, and discard a half-filled Property setup.
    staleTime: 'static',
  });
}
