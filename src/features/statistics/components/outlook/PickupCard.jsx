import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { Card, Column, Row, Text } from '../../../../components';
import { spacing, useTheme } from '../../../../theme';
import { formatDate } from '../../../../utils/dateFormats';
import { formatNumber, formatWholeMoney } from '../../../../utils/numberFormats';
import { joinDetails } from '../../../../utils/text';
import { useDrillDown } from '../../hooks/useDrillDown';
import { formatNightChange, formatSignedCount } from '../../paceTexts';
import { getPeriod } from '../../periods';
import { ChartLabel } from '../charts/axes';

const SLOT_WIDTH = 22;
const BAR_WIDTH = 16;
const MAX_BAR_HEIGHT = 34;
const BASELINE = MAX_BAR_HEIGHT + 15;

function describeLastYear(t, { nightCount, lastYearNightCount }) {
  if (lastYearNightCount === null) return null;
  const difference = nightCount - lastYearNightCount;
  const name = { 1: 'more', 0: 'same', [-1]: 'fewer' }[Math.sign(difference)];
  return {
    text: t(`statistics.outlook.pickup.${name}`, { count: Math.abs(difference) }),
    color: { more: 'green', same: 'textSecondary', fewer: 'amber' }[name],
  };
}

export function PickupCard({ pickup, currency }) {
  const { t } = useTranslation();
  const { openRows } = useDrillDown(getPeriod(pickup));
  const title = t('statistics.outlook.pickup.title');
  const change = formatNightChange(pickup.nightCount);
  const detail = joinDetails(
    formatWholeMoney(pickup.revenue, currency),
    t('reservations.count', { count: pickup.reservationCount }),
  );
  const cancellations =
    pickup.cancelledCount > 0 &&
    t('statistics.outlook.pickup.cancellations', { count: pickup.cancelledCount });
  const lastYear = describeLastYear(t, pickup);
  const dayTexts = pickup.days.map(
    (day) => `${formatDate(day.date, 'weekdayLong')} ${formatSignedCount(day.nightCount)}`,
  );

  return (
    <Card
      aria-label={[title, change, detail, cancellations, lastYear?.text, ...dayTexts]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openRows(title, { figure: 'pickup' })}
      style={styles.card}
    >
      <Row isSpread isWrapping>
        <Text variant="section">{title}</Text>
        {cancellations && (
          <Text variant="caption" color="textMuted">
            {cancellations}
          </Text>
        )}
      </Row>
      <Row isSpread isWrapping style={styles.content}>
        <Column style={styles.figures}>
          <Text variant="figure">{change}</Text>
          <Text variant="secondary" color="textSecondary">
            {detail}
          </Text>
          {lastYear && (
            <Text variant="captionStrong" color={lastYear.color}>
              {lastYear.text}
            </Text>
          )}
        </Column>
        <DayBars days={pickup.days} />
      </Row>
    </Card>
  );
}

/** A day with more cancelled than booked nights is amber, and its label is negative. */
function DayBars({ days }) {
  const { colors } = useTheme();
  const maxCount = Math.max(1, ...days.map((day) => Math.abs(day.nightCount)));

  function renderBar({ date, nightCount }, index) {
    const center = (index + 0.5) * SLOT_WIDTH;
    const height = Math.max((MAX_BAR_HEIGHT * Math.abs(nightCount)) / maxCount, 2);
    const gainColor = index === days.length - 1 ? colors.primary : colors.chartSoft;
    return (
      <G key={date}>
        <Rect
          x={center - BAR_WIDTH / 2}
          y={BASELINE - height}
          width={BAR_WIDTH}
          height={height}
          rx={Math.min(4, height / 2)}
          fill={nightCount < 0 ? colors.chartSeries[2] : gainColor}
        />
        <ChartLabel x={center} y={BASELINE - height - 4} color="text">
          {formatNumber(nightCount, { useGrouping: false })}
        </ChartLabel>
        <ChartLabel x={center} y={BASELINE + 14}>
          {formatDate(date, 'weekdayInitial')}
        </ChartLabel>
      </G>
    );
  }

  return (
    <Svg aria-hidden width={days.length * SLOT_WIDTH} height={BASELINE + 16}>
      {days.map(renderBar)}
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  content: { alignItems: 'flex-end', columnGap: 0, rowGap: spacing.sm },
  figures: { maxWidth: '100%' },
});
