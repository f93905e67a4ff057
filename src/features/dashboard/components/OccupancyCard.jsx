import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { OccupancyRing } from './OccupancyRing';
import { WeekBars } from './WeekBars';
import { Card, Column, DateStepper, Row, SkeletonBlock, Text } from '../../../components';
import { spacing } from '../../../theme';

// On a narrower screen, bars beside the ring would be too thin to tap.
const MIN_SINGLE_ROW_WIDTH = 370;

/** The date stays changeable when `dashboardQuery` fails, so that a cached date can be reached. */
export function OccupancyCard({ dashboardQuery, date, today, onDateChange }) {
  const { data: dashboard, isFetched } = dashboardQuery;
  return (
    <Card style={styles.card}>
      <DateStepper date={date} today={today} onChange={onDateChange} />
      {dashboard && <Occupancy dashboard={dashboard} date={date} onDateChange={onDateChange} />}
      {!dashboard && !isFetched && <OccupancySkeleton />}
    </Card>
  );
}

function Occupancy({ dashboard: { dailyOccupancy }, date, onDateChange }) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_ROW_WIDTH;
  const day = dailyOccupancy.find((occupancy) => occupancy.date === date);
  // `day` is undefined while the placeholder data belongs to another week.
  if (!day) return <OccupancySkeleton />;

  const weekBars = <WeekBars days={dailyOccupancy} selectedDate={date} onSelect={onDateChange} />;
  return (
    <Column gap="md" style={styles.occupancy}>
      <Row gap="lg">
        <OccupancyRing percentage={day.occupancyPct} />
        <Column gap="sm" isFlexible>
          <Text variant="title">
            {t('dashboard.occupiedUnits', {
              soldCount: day.soldUnitCount,
              count: day.activeUnitCount,
            })}
          </Text>
          {!isNarrow && weekBars}
        </Column>
      </Row>
      {isNarrow && weekBars}
    </Column>
  );
}

function OccupancySkeleton() {
  return (
    <Row aria-hidden gap="lg" style={styles.occupancy}>
      <OccupancyRing percentage={null} />
      <Column gap="md" isFlexible>
        <SkeletonBlock width="70%" />
        <SkeletonBlock height={60} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, gap: 0 },
  occupancy: { paddingHorizontal: spacing.md, paddingBottom: 10 },
});
