import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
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
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useIsFirstPaint } from '../../../hooks/useIsFirstPaint';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useDashboardQuery } from '../../../queries/dashboard';
import { useCurrentProperty } from '../../../session/currentProperty';
import { PropertyHeader } from '../../../session/PropertyHeader';
import { useToday } from '../../../session/useToday';
import { radii, sizes, spacing } from '../../../theme';
import { InboxButton } from '../../notifications/components/InboxButton';
import { SearchReservationsButton } from '../../reservations/components/SearchReservationsButton';
import { useReservationActions } from '../../reservations/hooks/useReservationActions';
import { AttentionStrip } from '../components/AttentionStrip';
import { FirstSteps } from '../components/FirstSteps';
import { ListTiles } from '../components/ListTiles';
import { OccupancyCard } from '../components/OccupancyCard';
import { StaySection } from '../components/StaySection';

export function DashboardScreen() {
  const { t } = useTranslation();
  const { today, date, pickDate } = usePickedDate();
  const [listName, setListName] = useState('arrivals');
  const dashboardQuery = useDashboardQuery(date);
  const actions = useReservationActions();
  const refreshControl = useRefreshControl(dashboardQuery.refetch);
  const isCompact = useIsCompactLayout();
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  useRefetchOnFocus(dashboardQuery);

  function renderLists(dashboard) {
    return (
      <Column style={[styles.lists, dashboardQuery.isPlaceholderData && styles.placeholder]}>
        <AttentionStrip dashboard={dashboard} />
        <ListTiles dashboard={dashboard} selectedListName={listName} onSelect={setListName} />
        <StaySection dashboard={dashboard} listName={listName} today={today} actions={actions} />
        <ScreenLinks dashboard={dashboard} today={today} />
      </Column>
    );
  }

  return (
    <Screen
      header={
        <PropertyHeader
          title={t('tabs.dashboard')}
          left={
            <Row style={!isCompact && styles.headerSide}>
              <SearchReservationsButton />
            </Row>
          }
          right={
            <Row gap="xs">
              <InboxButton />
              <NewReservationButton arrival={date > today ? date : today} />
            </Row>
          }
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
      {actions.sheets}
    </Screen>
  );
}

/** The count tiles and the first list. */
function DashboardSkeleton() {
  const tile = <SkeletonBlock height={57} radius={radii.control} style={styles.tile} />;
  return (
    <Skeleton style={styles.skeleton}>
      <Row>
        {tile}
        {tile}
        {tile}
        {tile}
      </Row>
      <SkeletonCard rowCount={4} />
    </Skeleton>
  );
}

function ScreenLinks({ dashboard, today }) {
  const isFirstPaint = useIsFirstPaint();
  if (isFirstPaint) return null;
  return (
    <>
      <DeskLinks dashboard={dashboard} today={today} />
      <FirstSteps dashboard={dashboard} />
    </>
  );
}

function DeskLinks({ dashboard: { date, hasPayments, newestReservations }, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showsCleaningStatus } = useCurrentProperty();
  const hasCleaning = showsCleaningStatus && date === today && newestReservations.length > 0;
  if (!hasCleaning && !hasPayments) return null;
  return (
    <ListCard>
      {hasCleaning && (
        <ListRow
          leading={<IconTile icon="broom" tint="blue" />}
          title={t('cleaning.title')}
          subtitle={t('cleaning.hint')}
          onPress={() => navigation.navigate('Cleaning')}
        />
      )}
      {hasPayments && (
        <ListRow
          leading={<IconTile icon="cash-register" />}
          title={t('takings.title')}
          subtitle={t('takings.hint')}
          onPress={() => navigation.navigate('Takings', { date })}
        />
      )}
    </ListCard>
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
  // As wide as the two buttons on the right, which centres the title.
  headerSide: { width: 2 * sizes.touchTarget + spacing.xs },
  content: { paddingTop: 10, gap: 10 },
  lists: { gap: 10 },
  placeholder: { opacity: 0.5, pointerEvents: 'none' },
  skeleton: { padding: 0 },
  tile: { flex: 1 },
});
