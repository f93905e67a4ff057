import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HorizontalBar } from './charts/HorizontalBar';
import { RowsCard } from './RowsCard';
import { ShowAllButton } from './ShowAllButton';
import { Row, Text, Touchable } from '../../../components';
import { sizes, spacing } from '../../../theme';
import { formatWholeMoney } from '../../../utils/numberFormats';
import { useDrillDown } from '../hooks/useDrillDown';
import { describeEntry, listRankingEntries } from '../rankings';

const MAX_ROW_COUNT = 5;

export function UnitRevenueCard({ statistics, period }) {
  const { t } = useTranslation();
  const { openEntry } = useDrillDown(period);
  const entries = listRankingEntries(statistics, 'unit');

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
          <Row isSpread>
            <Text variant="secondary" color="textSecondary">
              {entry.name}
            </Text>
            <Text variant="label" isTabular style={styles.amount}>
              {formatWholeMoney(entry.value, statistics.currency)}
            </Text>
          </Row>
          <HorizontalBar value={entry.value} maxValue={entries[0].value} height={10} />
        </Touchable>
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: 6, gap: spacing.xs },
  amount: { flexShrink: 0 },
});
