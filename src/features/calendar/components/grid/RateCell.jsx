import { memo } from 'react';

import { GridTouchable } from './GridTouchable';
import { Hatching } from './Hatching';
import { Icon } from '../../../../components';
import { createStyles } from '../../../../theme';
import { formatMoney } from '../../../../utils/numberFormats';
import { ROW_HEIGHT } from '../../gridMetrics';
import { listRestrictionLabels } from '../../gridText';
import { useGrid } from '../../hooks/useGrid';
import { OVERDUE_ICON, RESTRICTION_ICONS } from '../../icons';
import { CellPrice } from '../CellPrice';

const MARK_SIZE = 11;

/** A night without a stay or a block: its price, and a mark for each restriction but `minStay`. */
export const RateCell = memo(function RateCell({ cell, unit }) {
  const styles = useStyles();
  const { t, days, dayWidth, isCompact, currency, onSelectNights } = useGrid();
  const day = days[cell.column];
  const frame = { left: cell.column * dayWidth, width: dayWidth };
  const buildLabel = (...details) => [unit.name, day.label, ...details].filter(Boolean).join(', ');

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

  const isOverdue = day.isToday && unit.overdueStays.length > 0;
  const hasBracket = cell.open && cell.minStay > 1;
  const renderMark = (icon, color, style) => (
    <Icon name={icon} size={MARK_SIZE} color={color} style={[styles.mark, style]} />
  );
  return (
    <GridTouchable
      frame={frame}
      aria-label={buildLabel(
        formatMoney(cell.price, currency),
        ...listRestrictionLabels(cell),
        isOverdue && t('calendar.marks.overdue'),
      )}
      onPress={() => onSelectNights({ unit, cells: [cell] })}
      style={[
        styles.cell,
        hasBracket && (isCompact ? styles.wrappedAboveBracket : styles.aboveBracket),
        isOverdue && styles.overdue,
      ]}
    >
      {!cell.open && <Hatching width={dayWidth} height={ROW_HEIGHT - 1} />}
      <CellPrice
        price={cell.price}
        width={dayWidth - (isCompact ? 2 : 5)}
        color="textSecondary"
        style={!cell.open && styles.closedPrice}
      />
      {!cell.open && renderMark(RESTRICTION_ICONS.closed, 'textSecondary', styles.bottomMark)}
      {isOverdue && !isCompact && renderMark(OVERDUE_ICON, 'red')}
      {cell.closedToArrival &&
        renderMark(RESTRICTION_ICONS.closedToArrival, 'danger', styles.startMark)}
      {cell.closedToDeparture &&
        renderMark(RESTRICTION_ICONS.closedToDeparture, 'danger', styles.endMark)}
    </GridTouchable>
  );
});

const useStyles = createStyles((colors) => ({
  cell: { alignItems: 'center' },
  aboveBracket: { paddingBottom: 8 },
  wrappedAboveBracket: { paddingBottom: 12 },
  notInService: { backgroundColor: colors.tints.grey.background },
  overdue: { backgroundColor: colors.tints.red.background },
  closedPrice: { textDecorationLine: 'line-through' },
  mark: { position: 'absolute', top: 1 },
  startMark: { left: 1 },
  endMark: { right: 2 },
  bottomMark: { top: ROW_HEIGHT - MARK_SIZE - 3 },
}));
