import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToastForError } from '../components';
import { NOTIFICATIONS_QUERY_KEY } from './keys';
import { PAGED_QUERY, PERSISTED_QUERY, useRetryWhileFocused } from './queryOptions';
import * as resources from './resources';
import { buildWrite } from './writes';
import { useWrite } from '../hooks/useWrite';
import {
  fetchNotificationPreferences,
  fetchNotifications,
  fetchUnreadCount,
  markAllNotificationsRead,
  markNotificationRead,
  updateNotificationPreferences,
} from '../services/notifications';

const PREFERENCES_QUERY_KEY = [resources.NOTIFICATION_PREFERENCES];

/** The query's data is the list of the notifications loaded so far, newest first. */
export function useInboxQuery() {
  return useInfiniteQuery({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'inbox'],
    queryFn: ({ pageParam }) => fetchNotifications(pageParam),
    ...PAGED_QUERY,
    enabled: useRetryWhileFocused(),
    ...PERSISTED_QUERY,
  });
}

export function useNotificationPreferencesQuery() {
  return useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: fetchNotificationPreferences,
    ...PERSISTED_QUERY,
  });
}

/** `buildUpdate(isEnabled)` returns the request body that sets one toggle. */
export function useToggleMutation(buildUpdate) {
  const queryClient = useQueryClient();
  return useWrite({
    mutationFn: (isEnabled) => updateNotificationPreferences(buildUpdate(isEnabled)),
    onSuccess: (preferences) => queryClient.setQueryData(PREFERENCES_QUERY_KEY, preferences),
    onError(error) {
      showToastForError(error);
      queryClient.invalidateQueries({ queryKey: PREFERENCES_QUERY_KEY });
    },
  });
}

/** `inboxLabel` is what screen readers announce for a button that shows the count. */
export function useUnreadCount() {
  const { t } = useTranslation();
  const { data: unreadCount = 0 } = useQuery({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'unreadCount'],
    queryFn: fetchUnreadCount,
    ...PERSISTED_QUERY,
  });
  const labelKey = unreadCount > 0 ? 'notifications.inboxWithUnread' : 'notifications.inbox';
  return { unreadCount, inboxLabel: t(labelKey, { count: unreadCount }) };
}

/** The write takes the id of the notification. */
export function buildNotificationRead() {
  return buildWrite([resources.NOTIFICATIONS], markNotificationRead);
}

export function buildAllNotificationsRead() {
  return buildWrite([resources.NOTIFICATIONS], markAllNotificationsRead);
}
