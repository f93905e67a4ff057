import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  PagedList,
  QueryContent,
  ReservationCard,
  Row,
  ScreenScrollView,
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
  Text,
} from '../../../../components';
import { useRefreshControl } from '../../../../hooks/useRefreshControl';
import { listCachedReservations } from '../../../../queries/reservations';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { useToday } from '../../../../session/useToday';
import { useIsOffline } from '../../../../stores/connectionStore';
import { spacing } from '../../../../theme';
import { formatDate } from '../../../../utils/dateFormats';
import { countDaysBetween } from '../../../../utils/dates';
import { BalanceTotal } from '../../../billing/components/BalanceTotal';
import { matchesFilters } from '../../cachedReservations';
import { useReservationActions } from '../../hooks/useReservationActions';

const SKELETON_ROW_COUNT = 5;

/** Every state of `useReservationListQuery(filters)`. `ref` is that of the FlashList. */
export function ReservationList({ ref, listQuery, filters, hasDateHeadings, emptyState }) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(listQuery.refetch);
  const { timeZone } = useCurrentProperty();
  const actions = useReservationActions();
  const offlineMatches = useOfflineMatches(listQuery, filters);

  function renderResult({ reservations, totalCount, isCountCapped, balanceTotal }) {
    // A placeholder's `totalCount` belongs to the previous filters.
    if (totalCount === 0 && listQuery.isPlaceholderData) return <ReservationListSkeleton />;
    if (totalCount === 0) {
      return <ScreenScrollView refreshControl={refreshControl}>{emptyState}</ScreenScrollView>;
    }
    if (hasDateHeadings) return renderList(reservations);
    const captionKey = isCountCapped ? 'reservations.cappedCount' : 'reservations.count';
    return renderList(reservations, t(captionKey, { count: totalCount }), balanceTotal);
  }

  /** Returns null for a date that can continue on the next page. */
  function countArrivals(reservations, date) {
    if (listQuery.hasNextPage && reservations.at(-1).arrival === date) return null;
    return reservations.filter(({ arrival }) => arrival === date).length;
  }

  function renderList(reservations, caption, balanceTotal) {
    const isSameCard = (reservation, neighbor) =>
      Boolean(neighbor) && (!hasDateHeadings || neighbor.arrival === reservation.arrival);
    return (
      <PagedList
        ref={ref}
        query={listQuery}
        data={reservations}
        renderItem={({ item, index }) => (
          <>
            {hasDateHeadings && !isSameCard(item, reservations[index - 1]) && (
              <DateHeading
                date={item.arrival}
                arrivalCount={countArrivals(reservations, item.arrival)}
              />
            )}
            <ReservationCard
              reservation={item}
              timeZone={timeZone}
              isFirst={!isSameCard(item, reservations[index - 1])}
              isLast={!isSameCard(item, reservations[index + 1])}
              onLongPress={actions.openActionSheet}
            />
          </>
        )}
        ListHeaderComponent={
          caption && (
            <Column style={styles.count}>
              {balanceTotal && <BalanceTotal balanceTotal={balanceTotal} />}
              <Text aria-live="polite" variant="captionStrong" color="textMuted">
                {caption}
              </Text>
            </Column>
          )
        }
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <>
      {offlineMatches.length > 0 ? (
        renderList(
          hasDateHeadings ? [...offlineMatches].reverse() : offlineMatches,
          t('reservations.offlineCount', { count: offlineMatches.length }),
        )
      ) : (
        <QueryContent query={listQuery} skeleton={<ReservationListSkeleton />}>
          {renderResult}
        </QueryContent>
      )}
      {actions.sheets}
    </>
  );
}

function DateHeading({ date, arrivalCount }) {
  const { t } = useTranslation();
  const context = ['today', 'tomorrow'][countDaysBetween(useToday(), date)];
  return (
    <Row isSpread style={styles.heading}>
      <Text role="heading" variant="label">
        {t('reservations.dateHeading', { context, date: formatDate(date, 'weekdayDayMonth') })}
      </Text>
      {arrivalCount !== null && (
        <Text variant="secondary" color="textMuted">
          {t('reservations.arrivalCount', { count: arrivalCount })}
        </Text>
      )}
    </Row>
  );
}

/** Returns the cached reservations that match `filters`, if `listQuery` has no data offline. */
function useOfflineMatches(listQuery, filters) {
  const queryClient = useQueryClient();
  const property = useCurrentProperty();
  const isOffline = useIsOffline();
  if (!isOffline || listQuery.data !== undefined) return [];
  return listCachedReservations(queryClient, property.id).filter((reservation) =>
    matchesFilters(reservation, filters, property.timeZone),
  );
}

function ReservationListSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={96} />
      <SkeletonCard rowCount={SKELETON_ROW_COUNT} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  count: { marginTop: spacing.xs, marginBottom: spacing.sm },
  heading: { marginTop: spacing.xs, marginBottom: spacing.sm },
  skeleton: { paddingTop: spacing.xs },
});
