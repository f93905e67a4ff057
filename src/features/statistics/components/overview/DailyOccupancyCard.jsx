import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Text } from '../../../../components';
import { useToday } from '../../../../session/useToday';
import { sizes, spacing } from '../../../../theme';
import { formatDate } from '../../../../utils/dateFormats';
import { formatPercentage } from '../../../../utils/numberFormats';
import { joinDetails } from '../../../../utils/text';
import { chooseWindowSize } from '../../chartGeometry';
import { useDrillDown } from '../../hooks/useDrillDown';
import { Legend } from '../charts/Legend';
import { OccupancyLineChart } from '../charts/OccupancyLineChart';
import { FigureRow, RowsCard } from '../RowsCard';

function describeExtremes(days) {
  const highest = days.reduce((max, day) => (day.occupancyPct > max.occupancyPct ? day : max));
  const lowest = days.reduce((min, day) => (day.occupancyPct < min.occupancyPct ? day : min));
  return {
    highest: formatPercentage(highest.occupancyPct),
    highestDate: formatDate(highest.date, 'dayLongMonth'),
    lowest: formatPercentage(lowest.occupancyPct),
    lowestDate: formatDate(lowest.date, 'dayLongMonth'),
  };
}

/** The selected day is today, or the first day of a period without it, until another is touched. */
export function DailyOccupancyCard({ statistics, period }) {
  const { t } = useTranslation();
  const today = useToday();
  const days = statistics.dailyOccupancy;
  const [selectedIndex, setSelectedIndex] = useState(() =>
    Math.max(
      days.findIndex((day) => day.date === today),
      0,
    ),
  );
  const previousPercentages = statistics.comparison?.dailyOccupancyPct;
  const lastYearLabel = t(
    statistics.comparison?.to < today ? 'statistics.daily.lastYear' : 'statistics.lastYear',
  );
  const windowSize = chooseWindowSize(days.length);

  return (
    <RowsCard
      title={t('statistics.daily.title')}
      action={
        windowSize > 1 && (
          <Text variant="caption" color="textMuted">
            {t('statistics.daily.average', { dayCount: windowSize })}
          </Text>
        )
      }
    >
      <DayRow day={days[selectedIndex]} previousPercentage={previousPercentages?.[selectedIndex]} />
      <Column gap="sm" style={styles.chart}>
        <OccupancyLineChart
          days={days}
          previousPercentages={previousPercentages}
          today={today}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
          summary={t('statistics.daily.summary', describeExtremes(days))}
        />
        <Legend
          items={[
            period.startDate <= today && { mark: 'line', label: t('statistics.series.stayed') },
            period.endDate > today && { mark: 'softLine', label: t('statistics.series.booked') },
            previousPercentages && { mark: 'lastYearLine', label: lastYearLabel },
          ]}
        />
      </Column>
    </RowsCard>
  );
}

/** It is above the chart, where a finger does not cover it. */
function DayRow({ day, previousPercentage }) {
  const { t } = useTranslation();
  const { openRows } = useDrillDown({ startDate: day.date, endDate: day.date });
  const openStays = () =>
    openRows(t('statistics.figures.occupancy.name'), {}, { availableNights: day.activeUnitCount });
  return (
    <FigureRow
      title={formatDate(day.date, 'weekdayDayMonth')}
      subtitle={joinDetails(
        t('statistics.daily.soldUnits', {
          soldCount: day.soldUnitCount,
          count: day.activeUnitCount,
        }),
        previousPercentage !== undefined &&
          t('statistics.outlook.lastYear', { value: formatPercentage(previousPercentage, 0) }),
      )}
      value={formatPercentage(day.occupancyPct)}
      onPress={day.soldUnitCount > 0 ? openStays : undefined}
      style={styles.day}
    />
  );
}

const styles = StyleSheet.create({
  day: { minHeight: sizes.touchTarget, paddingVertical: 0 },
  chart: { paddingBottom: spacing.sm },
});
