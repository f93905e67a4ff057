import { memo } from 'react';
import { View } from 'react-native';

import { BlockBar } from './BlockBar';
import { MinStayBracket } from './MinStayBracket';
import { RateCell } from './RateCell';
import { SelectionFrame } from './SelectionFrame';
import { StayBar } from './StayBar';
import { createStyles } from '../../../../theme';
import { ROW_HEIGHT } from '../../gridMetrics';
import { listMinStayRuns } from '../../gridModel';
import { useGrid, useMountedColumnCount } from '../../hooks/useGrid';

/** A unit's nights. `draggedNight` is the first night of the bar that is being dragged out of it. */
export const UnitRow = memo(function UnitRow({ row, draggedNight, selectedCells }) {
  const styles = useStyles();
  const { dayWidth } = useGrid();
  const columnCount = useMountedColumnCount();
  const { unit, top } = row;
  const isMounted = ({ firstColumn }) => firstColumn < columnCount;

  // The keys are positions instead of ids, so that a recycled row keeps its views.
  return (
    <View style={[styles.row, { top }]}>
      {row.cells
        .filter(({ column }) => column < columnCount)
        .map((cell, index) => (
          <RateCell key={index} cell={cell} unit={unit} />
        ))}
      {listMinStayRuns(row.cells)
        .filter(isMounted)
        .map((run, index) => (
          <MinStayBracket key={index} run={run} />
        ))}
      {row.blocks.filter(isMounted).map((block, index) => (
        <BlockBar key={index} block={block} unit={unit} stays={row.stays} />
      ))}
      {row.stays.filter(isMounted).map((stay, index) => (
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
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
