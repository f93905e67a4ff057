import { useQuery } from '@tanstack/react-query';

import { previewInvite } from '../../../services/team';

export function useInvitePreviewQuery(inviteCode) {
  return useQuery({
    queryKey: ['invitePreview', inviteCode],
    queryFn: () => previewInvite(inviteCode),
    // Each request counts against the server's limit on code attempts.
    staleTime: 'static',
    gcTime: 0,
  });
}
