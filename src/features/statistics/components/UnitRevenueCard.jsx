import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { HorizontalBar } from './charts/HorizontalBar';
import { RowsCard } from './RowsCard';
import { ShowAllButton } from './ShowAllButton';
import { Column, Text, Touchable } from '../../../components';
import { MAX_FONT_SCALE, sizes, spacing } from '../../../theme';
import { formatWholeMoney } from '../../../utils/numberFormats';
import { useDrillDown } from '../hooks/useDrillDown';
import { describeEntry, listRankingEntries } from '../rankings';

const MAX_ROW_COUNT = 5;
const DIGIT_WIDTH = 8.5;

export function UnitRevenueCard({ statistics, period }) {
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { openEntry } = useDrillDown(period);
  const entries = listRankingEntries(statistics, 'unit');
  const formatRevenue = (entry) => formatWholeMoney(entry.value, statistics.currency);
  // Every amount is as wide as the largest, so that the bars share one scale.
  const amountWidth = formatRevenue(entries[0]).length * DIGIT_WIDTH * fontScale;

  return (
    <RowsCard
      title={t('statistics.rankings.unit')}
      action={<ShowAllButton dimension="unit" period={period} count={entries.length} />}
    >
      {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
        <Touchable
          key={entry.id}
          aria-label={describeEntry(entry)}
          onPress={() => openEntry('unit', entry)}
          style={styles.row}
        >
          <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.name}>
            {entry.name}
          </Text>
          <Column isFlexible>
            <HorizontalBar value={entry.value} maxValue={entries[0].value} height={12} />
          </Column>
          <Text variant="label" isTabular style={[styles.amount, { minWidth: amountWidth }]}>
            {formatRevenue(entry)}
          </Text>
        </Touchable>
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { width: '28%' },
  amount: { textAlign: 'right' },
});
