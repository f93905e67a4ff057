import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconTile, ListCard, Text, Touchable } from '../../../../components';
import { sizes, spacing } from '../../../../theme';
import { formatNumber, formatPercentage } from '../../../../utils/numberFormats';
import { HorizontalBar } from '../charts/HorizontalBar';
import { FigureRow, RowsCard } from '../RowsCard';

/** `unit` is "nights" or "days". */
function formatRange(t, { minimum, maximum }, unit) {
  if (maximum === null) return t(`statistics.ranges.${unit}.open`, { count: minimum });
  if (minimum === maximum) return t('statistics.nightCount', { count: minimum });
  return t(`statistics.ranges.${unit}.closed`, { minimum, count: maximum });
}

export function StayLengthCard({ breakdown, drillDown }) {
  const { t } = useTranslation();
  return (
    <DistributionCard
      title={t('statistics.stayLengthTitle')}
      average={t('statistics.nightCount', { count: breakdown.averageStayNights })}
      rows={breakdown.stayLengths.map((range) => ({
        name: formatRange(t, range, 'nights'),
        count: range.reservationCount,
        filters: { minNights: range.minimum, maxNights: range.maximum },
      }))}
      drillDown={drillDown}
    />
  );
}

export function LeadTimeCard({ breakdown, drillDown }) {
  const { t } = useTranslation();
  const { averageLeadTimeDays, leadTimes, undatedCount } = breakdown;
  const hasDates = averageLeadTimeDays !== null;
  const rows = (hasDates ? leadTimes : []).map((range) => ({
    name: formatRange(t, range, 'days'),
    count: range.reservationCount,
    filters: { minLeadDays: range.minimum, maxLeadDays: range.maximum },
  }));
  if (undatedCount > 0) {
    const name = t('statistics.unknownLeadTime');
    rows.push({ name, count: undatedCount, filters: { hasBookingDate: false } });
  }
  return (
    <DistributionCard
      title={t('statistics.leadTimeTitle')}
      average={hasDates && t('statistics.dayCount', { count: averageLeadTimeDays })}
      rows={rows}
      drillDown={drillDown}
    />
  );
}

/** `rows` are `{ name, count, filters }`. */
function DistributionCard({ title, average, rows, drillDown }) {
  const { t } = useTranslation();
  const totalCount = rows.reduce((sum, row) => sum + row.count, 0);
  const maxCount = Math.max(...rows.map((row) => row.count));

  function renderRow(row) {
    const share = formatPercentage((100 * row.count) / totalCount, 0);
    return (
      <Touchable
        key={row.name}
        aria-label={[row.name, t('reservations.count', { count: row.count }), share].join(', ')}
        disabled={row.count === 0}
        onPress={() => drillDown.openEntry(row)}
        style={styles.row}
      >
        <Text variant="secondary" style={styles.name}>
          {row.name}
        </Text>
        <Column isFlexible>
          <HorizontalBar value={row.count} maxValue={maxCount} height={8} />
        </Column>
        <Text variant="label" isTabular style={styles.number}>
          {formatNumber(row.count)}
        </Text>
        <Text variant="caption" color="textMuted" isTabular style={styles.number}>
          {share}
        </Text>
      </Touchable>
    );
  }

  return (
    <RowsCard
      title={title}
      action={
        average && (
          <Text variant="caption" color="textMuted">
            {t('statistics.average', { value: average })}
          </Text>
        )
      }
    >
      {rows.map(renderRow)}
    </RowsCard>
  );
}

export function ReturningGuestsCard({ breakdown, drillDown }) {
  const { t } = useTranslation();
  const { returningCount, returningPct, reservationCount } = breakdown;
  const title = t('statistics.figures.returning.name');
  const openReturning = () => drillDown.openRows(title, { isReturning: true });
  return (
    <ListCard>
      <FigureRow
        leading={<IconTile icon="account-heart-outline" tint="green" />}
        title={title}
        subtitle={t('statistics.returningDetail', { returningCount, count: reservationCount })}
        value={formatPercentage(returningPct)}
        onPress={returningCount > 0 ? openReturning : undefined}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { width: '34%' },
  number: { minWidth: 38, flexShrink: 0, textAlign: 'right' },
});
