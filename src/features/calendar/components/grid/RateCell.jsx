import { memo } from 'react';
import { View } from 'react-native';

import { GridText } from './GridText';
import { GridTouchable } from './GridTouchable';
import { Hatching } from './Hatching';
import { Icon } from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { createStyles, fonts } from '../../../../theme';
import { formatMoney } from '../../../../utils/numberFormats';
import { ROW_HEIGHT } from '../../gridMetrics';
import { formatCellPrice, listRestrictionLabels } from '../../gridText';
import { useGrid } from '../../hooks/useGrid';
import { RESTRICTION_ICONS } from '../../icons';

const MAX_PRICE_LENGTH = 5;
const MAX_COMPACT_PRICE_LENGTH = 3;
// In a narrower cell, three digits would run into the next price.
const MIN_UNCONDENSED_WIDTH = 22;

/** A night without a stay or a block: its price, and a mark for each restriction. */
export const RateCell = memo(function RateCell({ cell, unit, onSelectNights }) {
  const styles = useStyles();
  const { currency } = useCurrentProperty();
  const { t, days, dayWidth, isCompact } = useGrid();
  const frame = { left: cell.column * dayWidth, width: dayWidth };
  const buildLabel = (...details) => [unit.name, days[cell.column].label, ...details].join(', ');

  if (cell.price === null) {
    return (
      <GridTouchable
        frame={frame}
        aria-label={buildLabel(t('calendar.notInService'))}
        disabled
        style={[styles.cell, styles.notInService]}
      >
        <Icon name="minus" size={14} />
      </GridTouchable>
    );
  }
  return (
    <GridTouchable
      frame={frame}
      aria-label={buildLabel(formatMoney(cell.price, currency), ...listRestrictionLabels(cell))}
      onPress={() => onSelectNights({ unit, cells: [cell] })}
      style={styles.cell}
    >
      {!cell.open && <Hatching width={dayWidth} height={ROW_HEIGHT} />}
      <GridText
        variant="secondary"
        color="textSecondary"
        style={[
          styles.price,
          dayWidth < MIN_UNCONDENSED_WIDTH && styles.condensedPrice,
          !cell.open && styles.closedPrice,
        ]}
      >
        {formatCellPrice(cell.price, isCompact ? MAX_COMPACT_PRICE_LENGTH : MAX_PRICE_LENGTH)}
      </GridText>
      <RestrictionMarks cell={cell} />
    </GridTouchable>
  );
});

function RestrictionMarks({ cell: { open, minStay, closedToArrival, closedToDeparture } }) {
  const styles = useStyles();
  if (open && minStay === 1 && !closedToArrival && !closedToDeparture) return null;

  // A cell that is not `open` shows no marks for its other restrictions.
  return (
    <View style={styles.marks}>
      {!open && <Icon name={RESTRICTION_ICONS.closed} size={13} />}
      {open && closedToArrival && (
        <Icon name={RESTRICTION_ICONS.closedToArrival} size={11} color="danger" />
      )}
      {open && minStay > 1 && (
        <View style={styles.marks}>
          <Icon name={RESTRICTION_ICONS.minStay} size={11} />
          <GridText variant="small" color="textSecondary">
            {minStay}
          </GridText>
        </View>
      )}
      {closedToDeparture && (
        <Icon name={RESTRICTION_ICONS.closedToDeparture} size={11} color="danger" />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cell: { alignItems: 'center' },
  notInService: { backgroundColor: colors.tints.grey.background },
  price: { fontFamily: fonts.medium },
  condensedPrice: {
    minWidth: MIN_UNCONDENSED_WIDTH,
    textAlign: 'center',
    transform: [{ scaleX: 0.85 }],
  },
  closedPrice: { textDecorationLine: 'line-through' },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 1,
  },
}));
