import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showToastForError } from '../../../components';
import {
  fetchNotificationPreferences,
  updateNotificationPreferences,
} from '../../../services/notifications';
import { PERSISTED_QUERY } from '../../../services/offlineCache';

const QUERY_KEY = ['notificationPreferences'];

export function useNotificationPreferencesQuery() {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: fetchNotificationPreferences,
    ...PERSISTED_QUERY,
  });
}

/** `buildUpdate(isEnabled)` returns the request body that sets one toggle. */
export function useToggleMutation(buildUpdate) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isEnabled) => updateNotificationPreferences(buildUpdate(isEnabled)),
    onSuccess: (preferences) => queryClient.setQueryData(QUERY_KEY, preferences),
    onError: showToastForError,
  });
}
