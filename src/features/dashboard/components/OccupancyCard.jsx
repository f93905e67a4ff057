import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FreeUnits, groupUnavailableUnits } from './FreeUnits';
import { WeekBars } from './WeekBars';
import { Card, Column, DateStepper, Divider, Row, SkeletonBlock, Text } from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { spacing } from '../../../theme';
import { formatPercentage } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';

/** The date stays changeable when `dashboardQuery` fails, so that a cached date can be reached. */
export function OccupancyCard({ dashboardQuery, date, today, onDateChange }) {
  const { data: dashboard, isFetched, isPlaceholderData } = dashboardQuery;
  const day = dashboard?.dailyOccupancy.find((occupancy) => occupancy.date === date);
  return (
    <Card style={styles.card}>
      <DateStepper date={date} today={today} onChange={onDateChange} />
      {day && <Occupancy dashboard={dashboard} day={day} onDateChange={onDateChange} />}
      {/* Placeholder data can belong to another week. */}
      {!day && (dashboard || !isFetched) && <OccupancySkeleton />}
      {dashboard && (
        <View style={isPlaceholderData && styles.placeholder}>
          <View style={styles.divider}>
            <Divider />
          </View>
          <FreeUnits dashboard={dashboard} today={today} />
        </View>
      )}
    </Card>
  );
}

function Occupancy({ dashboard, day, onDateChange }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const unavailableCounts = groupUnavailableUnits(dashboard).map(({ use, units }) =>
    t(`dashboard.free.counts.${use}`, { count: units.length }),
  );
  return (
    <View style={[styles.occupancy, !isCompact && styles.inline]}>
      <Column style={!isCompact && styles.figures}>
        <Text variant="display">{formatPercentage(day.occupancyPct, 0)}</Text>
        <Text variant="caption" color="textSecondary">
          {t('dashboard.occupiedUnits', {
            soldCount: day.soldUnitCount,
            count: day.activeUnitCount,
          })}
        </Text>
        {unavailableCounts.length > 0 && dashboard.date === day.date && (
          <Text variant="caption" color="textMuted">
            {joinDetails(...unavailableCounts)}
          </Text>
        )}
      </Column>
      <Column isFlexible={!isCompact}>
        <WeekBars days={dashboard.dailyOccupancy} selectedDate={day.date} onSelect={onDateChange} />
      </Column>
    </View>
  );
}

function OccupancySkeleton() {
  return (
    <Row aria-hidden style={styles.occupancy}>
      <Column gap="sm" style={styles.figures}>
        <SkeletonBlock width={64} height={28} />
        <SkeletonBlock height={12} />
      </Column>
      <Column isFlexible>
        <SkeletonBlock height={54} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingHorizontal: 2, gap: 0 },
  occupancy: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm, gap: spacing.sm },
  inline: { flexDirection: 'row', alignItems: 'flex-end' },
  figures: { width: '44%' },
  divider: { paddingHorizontal: spacing.md },
  placeholder: { opacity: 0.5, pointerEvents: 'none' },
});
