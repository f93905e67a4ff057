import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';

import { OccupancyLineChart } from './charts/OccupancyLineChart';
import { useLineStyles } from './charts/OccupancyPlot';
import { Card, Column, Row, SectionHeader, Text } from '../../../components';
import { formatDate } from '../../../utils/dateFormats';
import { formatPercentage } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';
import { chooseWindowSize } from '../chartGeometry';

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

export function DailyOccupancyCard({ statistics }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const days = statistics.dailyOccupancy;
  const previousPercentages = statistics.comparison?.dailyOccupancyPct;

  return (
    <Card>
      <Column gap="xs">
        <Readout day={selectedIndex === null ? null : days[selectedIndex]} />
        <OccupancyLineChart
          days={days}
          previousPercentages={previousPercentages}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
          summary={t('statistics.daily.summary', describeExtremes(days))}
        />
        <Legend
          windowSize={chooseWindowSize(days.length)}
          previousPercentages={previousPercentages}
          selectedIndex={selectedIndex}
        />
      </Column>
    </Card>
  );
}

/** The card's title and the selected day, above the chart where a finger does not cover it. */
function Readout({ day }) {
  const { t } = useTranslation();
  const description =
    day &&
    joinDetails(
      formatDate(day.date, 'weekdayDayMonth'),
      t('statistics.daily.soldUnits', { soldCount: day.soldUnitCount, count: day.activeUnitCount }),
    );
  return (
    <Column>
      <SectionHeader
        title={t('statistics.daily.title')}
        action={
          day && (
            <Text variant="section" color="primary" isTabular>
              {formatPercentage(day.occupancyPct)}
            </Text>
          )
        }
      />
      <Text variant="secondary" color={day ? 'text' : 'textMuted'}>
        {description ?? t('statistics.daily.hint')}
      </Text>
    </Column>
  );
}

function Legend({ windowSize, previousPercentages, selectedIndex }) {
  const { t } = useTranslation();
  const lineStyles = useLineStyles();
  const isAveraged = windowSize > 1;
  if (!isAveraged && !previousPercentages) return null;

  function getPreviousLabel() {
    if (selectedIndex === null) return t('statistics.lastYear');
    const value = formatPercentage(previousPercentages[selectedIndex]);
    return t('statistics.lastYearValue', { value });
  }

  const currentLabel = isAveraged
    ? t('statistics.daily.average', { dayCount: windowSize })
    : t('statistics.daily.thisPeriod');
  return (
    <Row gap="lg" isWrapping>
      <LegendItem lineStyle={lineStyles.current} label={currentLabel} />
      {previousPercentages && (
        <LegendItem lineStyle={lineStyles.previous} label={getPreviousLabel()} />
      )}
    </Row>
  );
}

function LegendItem({ lineStyle, label }) {
  return (
    <Row gap="xs">
      <Svg aria-hidden width={16} height={4}>
        <Line x1={0} x2={15} y1={2} y2={2} {...lineStyle} />
      </Svg>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}
