import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  QueryContent,
  Screen,
  ScreenScrollView,
  Skeleton,
  SkeletonCard,
} from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { joinDetails } from '../../../utils/text';
import { PropertyHeader } from '../../properties/components/PropertyHeader';
import { useToday } from '../../properties/hooks/useToday';
import { NewReservationButton } from '../../reservations/components/NewReservationButton';
import { CountTiles } from '../components/CountTiles';
import { OccupancyCard } from '../components/OccupancyCard';
import { StaySection } from '../components/StaySection';
import { useDashboardQuery } from '../hooks/useDashboardQuery';

export function DashboardScreen() {
  const { t } = useTranslation();
  const dashboardQuery = useDashboardQuery(useToday());
  const refreshControl = useRefreshControl(dashboardQuery.refetch);
  useRefetchOnFocus(dashboardQuery);

  return (
    <Screen
      header={<PropertyHeader title={t('tabs.dashboard')} />}
      dataUpdatedAt={dashboardQuery.dataUpdatedAt}
    >
      <QueryContent
        query={dashboardQuery}
        skeleton={
          <Skeleton>
            <SkeletonCard rowCount={2} />
            <SkeletonCard />
          </Skeleton>
        }
      >
        {(dashboard) => (
          <ScreenScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
            <OccupancyCard occupancy={dashboard.dailyOccupancy[0]} />
            <CountTiles dashboard={dashboard} />
            <StaySection
              title={joinDetails(t('dashboard.arrivals'), dashboard.arrivals.length)}
              reservations={dashboard.arrivals}
              emptyState={
                <EmptyState
                  icon="bag-suitcase-outline"
                  title={t('dashboard.noArrivalsToday')}
                  message={t('dashboard.noArrivalsHint')}
                />
              }
            />
            <StaySection
              title={joinDetails(t('dashboard.departures'), dashboard.departures.length)}
              reservations={dashboard.departures}
            />
            <StaySection
              title={joinDetails(t('dashboard.inHouse'), dashboard.inHouse.length)}
              reservations={dashboard.inHouse}
            />
            <StaySection
              title={t('dashboard.newest')}
              reservations={dashboard.newestReservations}
            />
          </ScreenScrollView>
        )}
      </QueryContent>
      <NewReservationButton />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: FLOATING_BUTTON_CLEARANCE } });
