import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Divider, Icon, Row, Text, Touchable } from '../../../../components';
import { useFontScale } from '../../../../hooks/useFontScale';
import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout';
import { sizes, spacing } from '../../../../theme';
import { formatPercentage, formatWholeMoney } from '../../../../utils/numberFormats';
import { describeEntry } from '../../rankings';
import { HorizontalBar } from '../charts/HorizontalBar';

const FIELDS = ['name', 'occupancyPct', 'adr', 'revenue'];
const DIGIT_WIDTH = 8.4;
const BAR_COLUMN_WIDTH = 68;
// A longer total leaves no room for the name on one line.
const MAX_INLINE_AMOUNT_LENGTH = 9;

/**
 * `entries` and `total` are results of `buildRevenueEntry`. A heading sorts by its column, and a
 * second press reverses the order.
 */
export function RevenueTable({ entries, total, maxValue, currency, sort, onSortChange, onPress }) {
  const fontScale = useFontScale();
  const formatAmount = (amount) => (amount === null ? '–' : formatWholeMoney(amount, currency));
  const measureColumn = (field) =>
    Math.max(...[total, ...entries].map(({ item }) => formatAmount(item[field]).length));
  const isStacked = useIsCompactLayout() || measureColumn('revenue') > MAX_INLINE_AMOUNT_LENGTH;
  const getWidth = (length) => Math.max(length * DIGIT_WIDTH * fontScale, sizes.touchTarget);
  const amountWidth = getWidth(measureColumn('revenue'));
  const columnStyles = {
    name: styles.nameColumn,
    occupancyPct: { width: getWidth(5) },
    adr: { width: getWidth(measureColumn('adr')) },
    revenue: { width: amountWidth + BAR_COLUMN_WIDTH },
  };

  function renderRow(entry, isTotal = false) {
    const { item } = entry;
    const variant = isTotal ? 'label' : 'secondary';
    const bar = !isTotal && <HorizontalBar value={entry.value} maxValue={maxValue} height={8} />;
    const name = (
      <Text variant={variant} numberOfLines={2}>
        {entry.name}
      </Text>
    );
    const amount = (
      <Text variant="label" isTabular style={[styles.number, { minWidth: amountWidth }]}>
        {formatAmount(item.revenue)}
      </Text>
    );
    const renderNumber = (field, text) => (
      <Text variant={variant} isTabular style={[styles.number, columnStyles[field]]}>
        {text}
      </Text>
    );
    const Container = entry.filters ? Touchable : View;

    return (
      <Container
        key={entry.id}
        accessible
        {...(entry.filters && {
          'aria-label': describeEntry(entry),
          onPress: () => onPress(entry),
        })}
        style={isStacked ? styles.stackedRow : styles.row}
      >
        {isStacked ? (
          <>
            <Row isSpread>
              {name}
              {amount}
            </Row>
            {bar}
            <Text variant="caption" color="textSecondary">
              {entry.detail}
            </Text>
          </>
        ) : (
          <>
            <View style={columnStyles.name}>{name}</View>
            {renderNumber('occupancyPct', formatPercentage(item.occupancyPct, 0))}
            {renderNumber('adr', formatAmount(item.adr))}
            <Row gap="xs" style={[columnStyles.revenue, styles.revenueCell]}>
              <Column isFlexible>{bar}</Column>
              {amount}
            </Row>
          </>
        )}
      </Container>
    );
  }

  return (
    <>
      <View style={[styles.row, isStacked && styles.stackedHeadings]}>
        {FIELDS.map((field) => (
          <SortHeading
            key={field}
            field={field}
            sort={sort}
            onChange={onSortChange}
            style={!isStacked && columnStyles[field]}
          />
        ))}
      </View>
      {entries.map((entry) => renderRow(entry))}
      <Divider />
      {renderRow(total, true)}
    </>
  );
}

function SortHeading({ field, sort, onChange, style }) {
  const { t } = useTranslation();
  const isSorted = sort.field === field;
  const name = t(`statistics.table.headings.${field}`);
  const color = isSorted ? 'primary' : 'textMuted';
  const order = sort.isDescending ? 'descending' : 'ascending';
  return (
    <Touchable
      aria-label={t(`statistics.table.sort.${isSorted ? order : 'unsorted'}`, { name })}
      onPress={() =>
        onChange({ field, isDescending: isSorted ? !sort.isDescending : field !== 'name' })
      }
      style={[styles.heading, field !== 'name' && styles.numberHeading, style]}
    >
      {isSorted && (
        <Icon name={sort.isDescending ? 'arrow-down' : 'arrow-up'} size={12} color={color} />
      )}
      <Text variant="captionStrong" color={color} numberOfLines={1}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  stackedRow: { minHeight: sizes.touchTarget, paddingVertical: 6, gap: spacing.xs },
  stackedHeadings: { justifyContent: 'space-between', flexWrap: 'wrap' },
  heading: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  numberHeading: { justifyContent: 'flex-end' },
  nameColumn: { flex: 1 },
  number: { flexShrink: 0, textAlign: 'right' },
  revenueCell: { paddingLeft: spacing.md },
});
