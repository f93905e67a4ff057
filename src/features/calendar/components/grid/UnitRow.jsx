import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { BlockBar } from './BlockBar';
import { DayTrack } from './DayTrack';
import { GridText } from './GridText';
import { RateCell } from './RateCell';
import { SelectionFrame } from './SelectionFrame';
import { StayBar } from './StayBar';
import { Icon, Row, Touchable } from '../../../../components';
import { createStyles, spacing } from '../../../../theme';
import { ROW_HEIGHT } from '../../gridMetrics';
import { buildRow } from '../../gridModel';
import { useGrid } from '../../hooks/useGrid';

/** `draggedNight` is the first night of the bar that is being dragged out of this row. */
export const UnitRow = memo(function UnitRow({
  unit,
  mountedColumnCount,
  draggedNight,
  selectedCells,
  onSelectNights,
  onPressUnit,
  onPressBlock,
}) {
  const styles = useStyles();
  const { days, dayWidth } = useGrid();
  const row = useMemo(() => buildRow(unit, days), [unit, days]);
  const cells = row.cells.filter(({ column }) => column < mountedColumnCount);
  const stays = row.stays.filter(({ firstColumn }) => firstColumn < mountedColumnCount);

  // The keys are positions instead of ids, so that a row that FlashList recycles keeps its views.
  return (
    <View style={styles.row}>
      <UnitHeading unit={unit} onPress={() => onPressUnit(unit)} />
      <DayTrack>
        {cells.map((cell, index) => (
          <RateCell key={index} cell={cell} unit={unit} onSelectNights={onSelectNights} />
        ))}
        {row.blocks.map((block, index) => (
          <BlockBar
            key={index}
            block={block}
            unitName={unit.name}
            onPress={() => onPressBlock({ unit, block })}
          />
        ))}
        {stays.map((stay, index) => (
          <StayBar
            key={index}
            stay={stay}
            unitName={unit.name}
            isDragged={stay.firstNight === draggedNight}
          />
        ))}
        {selectedCells && (
          <SelectionFrame
            style={{
              left: selectedCells[0].column * dayWidth,
              width: selectedCells.length * dayWidth,
            }}
          />
        )}
      </DayTrack>
    </View>
  );
});

function UnitHeading({ unit, onPress }) {
  const styles = useStyles();
  const { t, unitColumnWidth, isCompact } = useGrid();
  return (
    <Touchable
      aria-label={[unit.name, t('calendar.sleeps', { count: unit.maxGuests })].join(', ')}
      onPress={onPress}
      style={[styles.heading, { width: unitColumnWidth }, isCompact && styles.compactHeading]}
    >
      {/* A name of one word is cut off instead of being broken across lines. */}
      <GridText variant="captionStrong" numberOfLines={unit.name.includes(' ') ? 2 : 1}>
        {unit.name}
      </GridText>
      <Row gap="xs">
        <Icon name="account-outline" size={12} color="textMuted" />
        <GridText variant="small" color="textMuted">
          {unit.maxGuests}
        </GridText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  heading: {
    paddingLeft: spacing.sm,
    paddingRight: 2,
    justifyContent: 'center',
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  compactHeading: { paddingLeft: spacing.xs },
}));
