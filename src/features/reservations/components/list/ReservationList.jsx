import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReservationCard } from './ReservationCard';
import { FLOATING_BUTTON_CLEARANCE, SkeletonCard, Text } from '../../../../components';
import { useRefreshControl } from '../../../../hooks/useRefreshControl';
import { spacing } from '../../../../theme';

function renderReservation({ item }) {
  return <ReservationCard reservation={item} />;
}

export function ReservationList({ listQuery }) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(listQuery.refetch);
  const { reservations, totalCount } = listQuery.data;

  function loadNextPage() {
    if (listQuery.hasNextPage) listQuery.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={reservations}
      keyExtractor={(reservation) => reservation.id}
      renderItem={renderReservation}
      ListHeaderComponent={
        <Text variant="captionStrong" color="textMuted" style={styles.count}>
          {t('reservations.count', { count: totalCount })}
        </Text>
      }
      ListFooterComponent={listQuery.isFetchingNextPage ? <SkeletonCard rowCount={1} /> : null}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  count: { marginBottom: spacing.md },
});
