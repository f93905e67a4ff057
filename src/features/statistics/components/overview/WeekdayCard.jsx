import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card, Row, Text, Touchable } from '../../../../components';
import { spacing, useTheme } from '../../../../theme';
import { formatWeekday } from '../../../../utils/dateFormats';
import { formatPercentage } from '../../../../utils/numberFormats';
import { useDrillDown } from '../../hooks/useDrillDown';

const BAR = { width: 26, height: 88, rx: 7 };

export function WeekdayCard({ weekdays, period }) {
  const { t } = useTranslation();
  const { openRows } = useDrillDown(period);
  const highestPct = Math.max(...weekdays.map(({ occupancyPct }) => occupancyPct ?? 0));
  return (
    <Card title={t('statistics.weekdaysTitle')}>
      <Row style={styles.row}>
        {weekdays.map(({ weekday, occupancyPct }) => (
          <WeekdayBar
            key={weekday}
            weekday={weekday}
            occupancyPct={occupancyPct}
            isHighest={occupancyPct === highestPct}
            onPress={() => openRows(formatWeekday(weekday, 'weekdayLong'), { weekday })}
          />
        ))}
      </Row>
    </Card>
  );
}

/** `occupancyPct` is null for a weekday that the period does not include. */
function WeekdayBar({ weekday, occupancyPct, isHighest, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const value = occupancyPct === null ? t('statistics.noValue') : formatPercentage(occupancyPct, 0);
  const height = (BAR.height * (occupancyPct ?? 0)) / 100;
  const color = isHighest ? colors.primary : colors.chartSoft;

  return (
    <Touchable
      aria-label={`${formatWeekday(weekday, 'weekdayLong')}, ${value}`}
      disabled={!occupancyPct}
      onPress={onPress}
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 0 },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
