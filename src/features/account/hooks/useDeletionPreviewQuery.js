import { useQuery } from '@tanstack/react-query';

import { fetchDeletionPreview } from '../../../services/account';

/** Never cached, because the user decides on what it lists. */
export function useDeletionPreviewQuery() {
  return useQuery({ queryKey: ['accountDeletion'], queryFn: fetchDeletionPreview, gcTime: 0 });
}
