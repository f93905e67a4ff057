import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  QueryContent,
  ScreenScrollView,
  Sheet,
  Skeleton,
  SkeletonCard,
  Text,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useSheetState } from '../../../hooks/useSheetState';
import { useDoubleBookingsQuery } from '../../../queries/feedEvents';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { describeDates, DoubleBookingCard } from '../components/DoubleBookingCard';
import { FreeUnitList } from '../components/FreeUnitList';

export function DoubleBookingsScreen() {
  const { t } = useTranslation();
  const query = useDoubleBookingsQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const { subject: selection, isOpen: isSheetOpen, openSheet, closeSheet } = useSheetState();

  return (
    <PropertyScreen title={t('doubleBookings.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryContent
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonCard />
          </Skeleton>
        }
      >
        {(doubleBookings) => (
          <ScreenScrollView refreshControl={refreshControl}>
            {doubleBookings.length === 0 ? (
              <EmptyState
                icon="calendar-check-outline"
                title={t('doubleBookings.emptyTitle')}
                message={t('doubleBookings.emptyMessage')}
              />
            ) : (
              <Text variant="secondary" color="textSecondary">
                {t('doubleBookings.introduction')}
              </Text>
            )}
            {doubleBookings.map((doubleBooking) => (
              <DoubleBookingCard
                key={doubleBooking.id}
                doubleBooking={doubleBooking}
                onAssignPress={() => openSheet(doubleBooking)}
              />
            ))}
          </ScreenScrollView>
        )}
      </QueryContent>
      {selection && (
        <Sheet
          isOpen={isSheetOpen}
          onClose={closeSheet}
          title={t('doubleBookings.freeUnits')}
          subtitle={describeDates(selection)}
        >
          <FreeUnitList key={selection.id} doubleBooking={selection} onAssigned={closeSheet} />
        </Sheet>
      )}
    </PropertyScreen>
  );
}
