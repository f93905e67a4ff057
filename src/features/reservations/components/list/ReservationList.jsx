import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReservationCard } from './ReservationCard';
import { ReservationCardSkeleton, ReservationListSkeleton } from './ReservationListSkeleton';
import {
  Column,
  FLOATING_BUTTON_CLEARANCE,
  QueryContent,
  ScreenScrollView,
  Skeleton,
  Text,
  TextButton,
} from '../../../../components';
import { useRefreshControl } from '../../../../hooks/useRefreshControl';
import { spacing } from '../../../../theme';

/** Every state of a `useReservationListQuery` result. `ref` is that of the FlashList. */
export function ReservationList({ ref, listQuery, emptyState }) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(listQuery.refetch);

  function loadNextPage() {
    if (listQuery.hasNextPage) listQuery.fetchNextPage({ cancelRefetch: false });
  }

  function renderList({ reservations, totalCount }) {
    if (totalCount === 0) {
      return <ScreenScrollView refreshControl={refreshControl}>{emptyState}</ScreenScrollView>;
    }
    return (
      <FlashList
        ref={ref}
        data={reservations}
        keyExtractor={(reservation) => reservation.id}
        renderItem={({ item }) => <ReservationCard reservation={item} />}
        ListHeaderComponent={
          <Text aria-live="polite" variant="captionStrong" color="textMuted" style={styles.count}>
            {t('reservations.count', { count: totalCount })}
          </Text>
        }
        ListFooterComponent={<NextPageStatus listQuery={listQuery} onRetry={loadNextPage} />}
        onEndReached={listQuery.isFetchNextPageError ? undefined : loadNextPage}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <QueryContent query={listQuery} skeleton={<ReservationListSkeleton />}>
      {renderList}
    </QueryContent>
  );
}

function NextPageStatus({ listQuery, onRetry }) {
  const { t } = useTranslation();
  if (listQuery.isFetchingNextPage) {
    return (
      <Skeleton style={styles.nextPageSkeleton}>
        <ReservationCardSkeleton />
      </Skeleton>
    );
  }
  if (!listQuery.isFetchNextPageError) return null;
  return (
    <Column role="alert">
      <Text variant="secondary" color="textSecondary" isCentered>
        {t('reservations.nextPageError')}
      </Text>
      <TextButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  count: { marginTop: spacing.xs, marginBottom: spacing.md },
  nextPageSkeleton: { padding: 0 },
});
