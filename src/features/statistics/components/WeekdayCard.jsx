import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card, Column, Row, Text } from '../../../components';
import { useTheme } from '../../../theme';
import { formatWeekday } from '../../../utils/dateFormats';
import { formatPercentage } from '../../../utils/numberFormats';

const BAR = { width: 26, height: 88, rx: 7 };

export function WeekdayCard({ weekdays }) {
  const { t } = useTranslation();
  const highestPct = Math.max(...weekdays.map(({ occupancyPct }) => occupancyPct ?? 0));
  return (
    <Card title={t('statistics.weekdaysTitle')}>
      <Row gap="xs">
        {weekdays.map(({ weekday, occupancyPct }) => (
          <WeekdayBar
            key={weekday}
            weekday={weekday}
            occupancyPct={occupancyPct}
            isHighest={occupancyPct === highestPct}
          />
        ))}
      </Row>
    </Card>
  );
}

/** `occupancyPct` is null for a weekday that the period does not include. */
function WeekdayBar({ weekday, occupancyPct, isHighest }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const value = occupancyPct === null ? t('statistics.noValue') : formatPercentage(occupancyPct, 0);
  const height = (BAR.height * (occupancyPct ?? 0)) / 100;
  const color = isHighest ? colors.primary : colors.primaryMuted;

  return (
    <Column
      accessible
      role="img"
      aria-label={`${formatWeekday(weekday, 'weekdayLong')}, ${value}`}
      gap="xs"
      isFlexible
      style={styles.column}
    >
      <Text
        variant="small"
        color={isHighest ? 'primary' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Svg width={BAR.width} height={BAR.height}>
        <Rect {...BAR} fill={colors.surfaceMuted} />
        <Rect {...BAR} y={BAR.height - height} height={height} fill={color} />
      </Svg>
      <Text variant="small" color="textMuted" numberOfLines={1}>
        {formatWeekday(weekday, 'weekday')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ column: { alignItems: 'center' } });
