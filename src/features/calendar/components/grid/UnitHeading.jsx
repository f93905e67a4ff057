import { memo } from 'react';

import { GridText } from './GridText';
import { Icon, Touchable } from '../../../../components';
import { createStyles } from '../../../../theme';
import { ROW_HEIGHT } from '../../gridMetrics';
import { estimateTextWidth } from '../../gridText';
import { useGrid } from '../../hooks/useGrid';
import { OVERDUE_ICON } from '../../icons';
import { shortenUnitNames } from '../../unitLabels';

const PADDING = 7;
const COMPACT_PADDING = 4;
const FONT_SIZE = 11.7;
const COMPACT_FONT_SIZE = 10.4;

/** Returns the lines of each unit's heading, by its name. */
export function buildHeadingLines(units, { unitColumnWidth, isCompact, textScale }) {
  const width = unitColumnWidth - (isCompact ? COMPACT_PADDING : PADDING) - 1;
  const fontSize = isCompact ? COMPACT_FONT_SIZE : FONT_SIZE * textScale;
  const names = units.map((unit) => unit.name);
  return shortenUnitNames(names, (text) => estimateTextWidth(text, fontSize) <= width);
}

/** A name of two `lines` takes the place of the unit's capacity. */
export const UnitHeading = memo(function UnitHeading({ row: { unit, top }, lines }) {
  const styles = useStyles();
  const { t, isCompact, onPressUnit } = useGrid();
  const isOverdue = unit.overdueStays.length > 0;
  const label = [unit.name, t('calendar.sleeps', { count: unit.maxGuests })];
  if (isOverdue) label.push(t('calendar.marks.overdue'));
  const detailColor = isOverdue ? 'red' : 'textMuted';

  return (
    <Touchable
      aria-label={label.join(', ')}
      onPress={() => onPressUnit(unit)}
      style={[styles.heading, isCompact && styles.compact, isOverdue && styles.overdue, { top }]}
    >
      {lines.map((line, index) => (
        <GridText key={index} variant="captionStrong" style={styles.name}>
          {line}
        </GridText>
      ))}
      {(lines.length === 1 || isOverdue) && (
        <GridText variant="small" color={detailColor} style={styles.detail}>
          {!(isOverdue && isCompact) && (
            <Icon
              name={isOverdue ? OVERDUE_ICON : 'account-outline'}
              size={11}
              color={detailColor}
            />
          )}{' '}
          {isOverdue ? t('calendar.overdue.short') : unit.maxGuests}
        </GridText>
      )}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  heading: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    paddingLeft: PADDING,
    justifyContent: 'center',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  compact: { paddingLeft: COMPACT_PADDING },
  overdue: { backgroundColor: colors.tints.red.background },
  name: { flexShrink: 0, lineHeight: 14, letterSpacing: -0.2 },
  detail: { flexShrink: 0, letterSpacing: -0.2 },
}));
