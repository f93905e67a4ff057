import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  NewReservationButton,
  QueryContent,
  Row,
  Screen,
  ScreenScrollView,
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
} from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useDashboardQuery } from '../../../queries/dashboard';
import { PropertyHeader } from '../../../session/PropertyHeader';
import { useToday } from '../../../session/useToday';
import { radii } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { shiftDate } from '../../../utils/dates';
import { InboxButton } from '../../notifications/components/InboxButton';
import { SearchReservationsButton } from '../../reservations/components/SearchReservationsButton';
import { useReservationActions } from '../../reservations/hooks/useReservationActions';
import { AttentionStrip } from '../components/AttentionStrip';
import { CountTiles } from '../components/CountTiles';
import { FirstSteps } from '../components/FirstSteps';
import { OccupancyCard } from '../components/OccupancyCard';
import { StaySection } from '../components/StaySection';
import { describeEmptyList } from '../stayLists';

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
        {dashboard.date <= today && <TakingsLink date={dashboard.date} />}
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
          right={
            <Row>
              <InboxButton />
              <NewReservationButton arrival={date > today ? date : today} />
            </Row>
          }
        />
      }
      dataUpdatedAt={dashboardQuery.dataUpdatedAt}
    >
      <ScreenScrollView ref={scrollViewRef} refreshControl={refreshControl}>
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
      {actions.sheets}
    </Screen>
  );
}

/** The count tiles and the first list. */
function DashboardSkeleton() {
  const tile = <SkeletonBlock height={70} radius={radii.control} style={styles.tile} />;
  return (
    <Skeleton style={styles.skeleton}>
      <Row>
        {tile}
        {tile}
        {tile}
      </Row>
      <SkeletonBlock width="30%" height={20} />
      <SkeletonCard rowCount={4} />
    </Skeleton>
  );
}

function TakingsLink({ date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="cash-register" />}
        title={t('takings.title')}
        subtitle={t('takings.hint')}
        onPress={() => navigation.navigate('Takings', { date })}
      />
    </ListCard>
  );
}

function NoArrivals({ dashboard: { date, nextArrival }, today }) {
  const { t } = useTranslation();

  function describeNextArrival({ arrival, unitName }) {
    return arrival === shiftDate(today, 1)
      ? t('dashboard.nextArrivalTomorrow', { unitName })
      : t('dashboard.nextArrival', { date: formatDate(arrival, 'weekdayDayMonth'), unitName });
  }

  return (
    <EmptyState
      icon="bag-suitcase-outline"
      title={describeEmptyList('arrivals', date === today)}
      message={nextArrival ? describeNextArrival(nextArrival) : t('dashboard.noArrivalsHint')}
    />
  );
}

/** While `date` is today, it moves on with `today` at the property's midnight. */
function usePickedDate() {
  const today = useToday();
  const [otherDate, setOtherDate] = useState(null);
  if (otherDate === today) setOtherDate(null);
  return { today, date: otherDate ?? today, pickDate: setOtherDate };
}

const styles = StyleSheet.create({
  placeholder: { opacity: 0.5, pointerEvents: 'none' },
  skeleton: { padding: 0 },
  tile: { flex: 1 },
});
