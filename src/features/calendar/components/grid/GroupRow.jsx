// The row above a unit group, in two parts: its name stays in place, and its counts scroll.
import { memo } from 'react';
import { View } from 'react-native';

import { GridText } from './GridText';
import { createStyles, fonts } from '../../../../theme';
import { GROUP_ROW_HEIGHT } from '../../gridMetrics';
import { estimateTextWidth } from '../../gridText';
import { useGrid, useMountedColumnCount } from '../../hooks/useGrid';
import { shortenGroupNames } from '../../unitLabels';

const FONT_SIZE = 11;
const NAME_PADDING = 7;
const MIN_COUNT_GAP = 6;

/** Returns the heading of each named group, by its name. */
export function buildGroupHeadings(groups, { unitColumnWidth, textScale }) {
  const names = groups.map((group) => group.name).filter(Boolean);
  const width = unitColumnWidth - NAME_PADDING;
  return shortenGroupNames(
    names,
    (text) => estimateTextWidth(text, FONT_SIZE * textScale) <= width,
  );
}

function useGroupName(group) {
  const { t, groups } = useGrid();
  return group.name ?? t(groups.length > 1 ? 'calendar.otherUnits' : 'calendar.allUnits');
}

/** Without `top`, it is in the flow of its parent. */
export const GroupHeading = memo(function GroupHeading({ group, top }) {
  const styles = useStyles();
  const { groupHeadings } = useGrid();
  const name = useGroupName(group);
  return (
    <View style={[styles.row, top !== undefined && [styles.positioned, { top }]]}>
      <GridText role="heading" aria-label={name} variant="small" style={styles.name}>
        {groupHeadings.get(group.name) ?? name}
      </GridText>
    </View>
  );
});

/** The group's free units on each night. Without `top`, it is in the flow of its parent. */
export const GroupCounts = memo(function GroupCounts({ group, top }) {
  const styles = useStyles();
  const { t, days, dayWidth, textScale } = useGrid();
  const name = useGroupName(group);
  const fits = (text, gap = 0) => estimateTextWidth(text, FONT_SIZE * textScale) + gap < dayWidth;
  const suffix = ` ${t('calendar.freeSuffix')}`;
  const hasSuffix = fits(Math.max(...group.freeUnitCounts, 2) + suffix, MIN_COUNT_GAP);
  const fullText = t('calendar.full');

  return (
    <View style={[styles.row, top !== undefined && [styles.positioned, { top }]]}>
      {group.freeUnitCounts.slice(0, useMountedColumnCount()).map((count, column) => (
        <GridText
          key={column}
          aria-label={`${name}, ${days[column].label}, ${t('calendar.freeCount', { count })}`}
          variant="small"
          color={count > 0 ? 'green' : 'textSecondary'}
          style={[styles.count, count > 0 && styles.freeCount, { width: dayWidth }]}
        >
          {group.fullColumns.includes(column) && fits(fullText)
            ? fullText
            : count + (hasSuffix ? suffix : '')}
        </GridText>
      ))}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    height: GROUP_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.groupRow,
  },
  positioned: { position: 'absolute', left: 0, right: 0 },
  name: { paddingLeft: NAME_PADDING, fontFamily: fonts.bold, letterSpacing: -0.2 },
  count: { flexShrink: 0, textAlign: 'center' },
  freeCount: { fontFamily: fonts.semiBold },
}));
