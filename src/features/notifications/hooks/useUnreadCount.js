import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchUnreadCount } from '../../../services/notifications';
import { PERSISTED_QUERY } from '../../../services/offlineCache';
import { NOTIFICATIONS_QUERY_KEY } from '../../../services/queryKeys';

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
