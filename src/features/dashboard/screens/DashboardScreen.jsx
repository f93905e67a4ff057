import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  FLOATING_BUTTON_CLEARANCE,
  QueryContent,
  Screen,
  ScreenScrollView,
} from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { InboxButton } from '../../notifications/components/InboxButton';
import { PropertyHeader } from '../../properties/components/PropertyHeader';
import { NewReservationButton } from '../../reservations/components/NewReservationButton';
import { SearchReservationsButton } from '../../reservations/components/SearchReservationsButton';
import { useReservationActions } from '../../reservations/hooks/useReservationActions';
import { AttentionStrip } from '../components/AttentionStrip';
import { CountTiles } from '../components/CountTiles';
import { DashboardSkeleton } from '../components/DashboardSkeleton';
import { FirstSteps } from '../components/FirstSteps';
import { NoArrivals } from '../components/NoArrivals';
import { OccupancyCard } from '../components/OccupancyCard';
import { StaySection } from '../components/StaySection';
import { useDashboardQuery } from '../hooks/useDashboardQuery';
import { usePickedDate } from '../hooks/usePickedDate';

export function DashboardScreen() {
  const { t } = useTranslation();
  const { today, date, pickDate } = usePickedDate();
  const dashboardQuery = useDashboardQuery(date);
  const actions = useReservationActions();
  const refreshControl = useRefreshControl(dashboardQuery.refetch);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  useRefetchOnFocus(dashboardQuery);

  function renderLists(dashboard) {
    const sectionProps = { dashboard, today, actions };
    return (
      <Column gap="md" style={dashboardQuery.isPlaceholderData && styles.placeholder}>
        <CountTiles dashboard={dashboard} />
        <AttentionStrip dashboard={dashboard} />
        <FirstSteps dashboard={dashboard} />
        <StaySection
          listName="arrivals"
          emptyState={<NoArrivals dashboard={dashboard} today={today} />}
          {...sectionProps}
        />
        <StaySection listName="departures" {...sectionProps} />
        <StaySection listName="inHouse" {...sectionProps} />
        <StaySection listName="newestReservations" {...sectionProps} />
      </Column>
    );
  }

  return (
    <Screen
      header={
        <PropertyHeader
          title={t('tabs.dashboard')}
          left={<SearchReservationsButton />}
          right={<InboxButton />}
        />
      }
      dataUpdatedAt={dashboardQuery.dataUpdatedAt}
    >
      <ScreenScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <OccupancyCard
          dashboardQuery={dashboardQuery}
          date={date}
          today={today}
          onDateChange={pickDate}
        />
        <QueryContent query={dashboardQuery} skeleton={<DashboardSkeleton />}>
          {renderLists}
        </QueryContent>
      </ScreenScrollView>
      <NewReservationButton arrival={date > today ? date : today} />
      {actions.sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  placeholder: { opacity: 0.5, pointerEvents: 'none' },
});
