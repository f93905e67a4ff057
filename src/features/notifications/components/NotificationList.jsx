import { useScrollToTop } from '@react-navigation/native';
import { parseISO } from 'date-fns';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MarkAllReadButton } from './MarkAllReadButton';
import { NotificationRow } from './NotificationRow';
import { PermissionCard } from './PermissionCard';
import { EmptyState, PagedList, ScreenScrollView, SectionHeader } from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { i18n } from '../../../i18n';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { shiftDate, toIsoDate } from '../../../utils/dates';

export function NotificationList({ inboxQuery, notifications }) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(inboxQuery.refetch);
  const items = useMemo(() => buildInboxItems(notifications), [notifications]);
  const showsProperty = new Set(notifications.map(({ propertyId }) => propertyId)).size > 1;
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function renderItem({ item: { type, date, notification, isFirst, isLast }, index }) {
    if (type === 'day') {
      const action = index === 0 && <MarkAllReadButton />;
      return <SectionHeader title={formatDayTitle(date)} action={action} style={styles.day} />;
    }
    return (
      <NotificationRow
        notification={notification}
        isFirst={isFirst}
        isLast={isLast}
        showsProperty={showsProperty}
      />
    );
  }

  if (items.length === 0) {
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        <PermissionCard />
        <EmptyState
          icon="bell-check-outline"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
        />
      </ScreenScrollView>
    );
  }
  return (
    <PagedList
      ref={listRef}
      query={inboxQuery}
      data={items}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={<PermissionCard style={styles.permissionCard} />}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

/** Returns the list's items: a `day` item, then a `notification` item for each of that day. */
function buildInboxItems(notifications) {
  const dates = notifications.map(({ sentAt }) => toIsoDate(parseISO(sentAt)));
  return notifications.flatMap((notification, index) => {
    const { id } = notification;
    const date = dates[index];
    const isFirst = date !== dates[index - 1];
    const isLast = date !== dates[index + 1];
    const item = { type: 'notification', id, notification, isFirst, isLast };
    return isFirst ? [{ type: 'day', id: `day-${id}`, date }, item] : [item];
  });
}

/** The inbox spans all properties, so its days are those of the phone's time zone. */
function formatDayTitle(date) {
  const today = toIsoDate(new Date());
  if (date === today) return i18n.t('common.today');
  if (date === shiftDate(today, -1)) return i18n.t('notifications.yesterday');
  return formatDate(date, 'weekdayDayMonth');
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: 2 * spacing.xxl },
  permissionCard: { marginTop: spacing.lg },
  day: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
