import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReservationCard } from './ReservationCard';
import { ReservationListSkeleton } from './ReservationListSkeleton';
import {
  FLOATING_BUTTON_CLEARANCE,
  PagedList,
  QueryContent,
  ScreenScrollView,
  Text,
} from '../../../../components';
import { useRefreshControl } from '../../../../hooks/useRefreshControl';
import { spacing } from '../../../../theme';
import { useOfflineMatches } from '../../hooks/useOfflineMatches';
import { useReservationActions } from '../../hooks/useReservationActions';

/** Every state of `useReservationListQuery(filters)`. `ref` is that of the FlashList. */
export function ReservationList({ ref, listQuery, filters, emptyState }) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(listQuery.refetch);
  const actions = useReservationActions();
  const offlineMatches = useOfflineMatches(listQuery, filters);

  function renderResult({ reservations, totalCount, isCountCapped }) {
    // The previous filters' empty result says nothing about the current filters.
    if (totalCount === 0 && listQuery.isPlaceholderData) return <ReservationListSkeleton />;
    if (totalCount === 0) {
      return <ScreenScrollView refreshControl={refreshControl}>{emptyState}</ScreenScrollView>;
    }
    const captionKey = isCountCapped ? 'reservations.cappedCount' : 'reservations.count';
    return renderList(reservations, t(captionKey, { count: totalCount }));
  }

  function renderList(reservations, caption) {
    return (
      <PagedList
        ref={ref}
        query={listQuery}
        data={reservations}
        renderItem={({ item }) => (
          <ReservationCard reservation={item} onLongPress={actions.openActionSheet} />
        )}
        ListHeaderComponent={
          <Text aria-live="polite" variant="captionStrong" color="textMuted" style={styles.count}>
            {caption}
          </Text>
        }
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <>
      {offlineMatches.length > 0 ? (
        renderList(offlineMatches, t('reservations.offlineCount', { count: offlineMatches.length }))
      ) : (
        <QueryContent query={listQuery} skeleton={<ReservationListSkeleton />}>
          {renderResult}
        </QueryContent>
      )}
      {actions.sheets}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  count: { marginTop: spacing.xs, marginBottom: spacing.md },
});
