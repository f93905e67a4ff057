import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { TrendPill } from './TrendPill';
import { Column, Icon, Row, Text, Touchable } from '../../../../components';
import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout';
import { useToday } from '../../../../session/useToday';
import { spacing, useTheme } from '../../../../theme';
import { formatDate } from '../../../../utils/dateFormats';
import { formatWholeMoney } from '../../../../utils/numberFormats';
import {
  describeForecastRange,
  describeTrend,
  formatNightChange,
  formatShare,
  getForecastShares,
} from '../../paceTexts';
import { useMarkStyles } from '../charts/Legend';

const TRACK = { y: 3, height: 12, rx: 6 };

export function MonthRow({ month, currency, onPress }) {
  const { t } = useTranslation();
  const isThisYear = useToday().slice(0, 4) === month.from.slice(0, 4);
  const isCompact = useIsCompactLayout();
  const forecast = getForecastShares(month);
  const texts = {
    name: formatDate(month.from, isThisYear ? 'longMonth' : 'monthYear'),
    revenue: formatWholeMoney(month.revenue, currency),
    trend: describeTrend(month),
    booked: t('statistics.outlook.booked', { value: formatShare(month.bookedPct) }),
    lastYear:
      !month.lastYearGap &&
      t('statistics.outlook.lastYear', { value: formatShare(month.lastYear.bookedPct) }),
    pickup:
      month.pickupNights !== 0 &&
      t('statistics.outlook.recentPickup', { change: formatNightChange(month.pickupNights) }),
    forecast:
      forecast && t('statistics.outlook.forecast', { value: formatShare(forecast.expected) }),
    range: forecast && describeForecastRange(forecast),
  };

  return (
    <Touchable
      aria-label={Object.values(texts).filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap="xs">
        <Row isFlexible isSpread isWrapping>
          <Row gap="sm" isWrapping style={styles.name}>
            <Text variant="section">{texts.name}</Text>
            <Text variant="secondary" color="textSecondary" isTabular>
              {texts.revenue}
            </Text>
          </Row>
          <TrendPill item={month} />
        </Row>
        <Icon name="chevron-right" style={styles.chevron} />
      </Row>
      <BulletBar month={month} forecast={forecast} />
      <Row isSpread isWrapping style={styles.figures}>
        <Column style={styles.booked}>
          <Text variant="secondary" color="textSecondary">
            <Text variant="label">{texts.booked}</Text>
            {texts.lastYear && ` · ${texts.lastYear}`}
          </Text>
          {texts.pickup && (
            <Text variant="caption" color="textMuted">
              {texts.pickup}
            </Text>
          )}
        </Column>
        {forecast && (
          <Column style={!isCompact && styles.forecast}>
            <Text variant="label" color="blue">
              {texts.forecast}
            </Text>
            <Text variant="caption" color="textMuted">
              {texts.range}
            </Text>
          </Column>
        )}
      </Row>
    </Touchable>
  );
}

/** The row's label has all of its values. */
function BulletBar({ month, forecast }) {
  const { colors } = useTheme();
  const marks = useMarkStyles();
  const toX = (share, margin = 0) => `${Math.min(Math.max(share, margin), 100 - margin)}%`;
  const lastYearX = toX(month.lastYear.bookedPct, 0.5);
  return (
    <Svg aria-hidden width="100%" height={18}>
      <Rect {...TRACK} width="100%" fill={colors.surfaceMuted} />
      {forecast && (
        <Rect
          {...TRACK}
          x={toX(forecast.lower)}
          width={toX(forecast.upper - forecast.lower)}
          {...marks.forecastArea}
        />
      )}
      {month.bookedPct > 0 && <Rect {...TRACK} width={toX(month.bookedPct)} {...marks.area} />}
      {!month.lastYearGap && (
        <>
          <Line
            x1={lastYearX}
            x2={lastYearX}
            y1={0}
            y2={18}
            stroke={colors.surface}
            strokeWidth={5}
          />
          <Line x1={lastYearX} x2={lastYearX} y1={1} y2={17} {...marks.marker} />
        </>
      )}
      {forecast && (
        <Circle
          cx={toX(forecast.expected, 2)}
          cy={9}
          r={3.5}
          fill={colors.surface}
          stroke={marks.forecastLine.stroke}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, gap: 6 },
  name: { alignItems: 'baseline', maxWidth: '100%' },
  chevron: { marginRight: -6 },
  figures: { alignItems: 'flex-start' },
  booked: { maxWidth: '100%' },
  forecast: { alignItems: 'flex-end', marginLeft: 'auto' },
});
