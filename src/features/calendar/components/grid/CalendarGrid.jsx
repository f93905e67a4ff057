import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { DayColumns } from './DayColumns';
import { DayHeader } from './DayHeader';
import { DragOverlay } from './DragOverlay';
import { UnitRow } from './UnitRow';
import { createStyles } from '../../../../theme';
import { calculateGridMetrics, GRID_BOTTOM_PADDING, ROW_HEIGHT } from '../../gridMetrics';
import { buildDays } from '../../gridModel';
import { GridContext } from '../../hooks/useGrid';
import { useGridDrag } from '../../hooks/useGridDrag';
import { useGridSwipe } from '../../hooks/useGridSwipe';
import { useListScroll } from '../../hooks/useListScroll';
import { usePressSuppression } from '../../hooks/usePressSuppression';

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList);

/**
 * Units as rows and days as columns. `selection` is the `{ unit, cells }` to highlight.
 * Rows are memoized, so `onSelectNights`, `onPressUnit` and `onPressBlock` must be stable.
 */
export function CalendarGrid({
  calendar: { units, dailyOccupancy },
  view,
  today,
  isLoading,
  selection,
  refreshControl,
  onSelectNights,
  onPressUnit,
  onPressBlock,
  onMoveStay,
}) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const metrics = useMemo(
    () => calculateGridMetrics(width, view.isZoomedOut),
    [width, view.isZoomedOut],
  );
  const { isPressSuppressed, suppressPress } = usePressSuppression();
  const { scrollX, swipeGesture } = useGridSwipe(view, metrics.maxScrollX, suppressPress);
  const grid = useMemo(
    () => ({ ...metrics, scrollX, isPressSuppressed, days: buildDays(dailyOccupancy, today) }),
    [metrics, scrollX, isPressSuppressed, dailyOccupancy, today],
  );
  const listScroll = useListScroll();
  const { listRef, scrollY, handleScroll, handleLayout } = listScroll;
  const { drag, finger, dragGesture } = useGridDrag({
    grid,
    units,
    scrollY,
    suppressPress,
    onSelectNights,
    onMoveStay,
  });
  const gesture = useCompetingGestures(dragGesture, swipeGesture);

  const renderRow = ({ item: unit, index }) => (
    <UnitRow
      unit={unit}
      draggedNight={drag?.rowIndex === index ? drag.stay?.firstNight : undefined}
      selectedCells={selection?.unit.id === unit.id ? selection.cells : undefined}
      onSelectNights={onSelectNights}
      onPressUnit={onPressUnit}
      onPressBlock={onPressBlock}
    />
  );

  return (
    <GridContext value={grid}>
      <View aria-busy={isLoading} style={[styles.grid, isLoading && styles.loading]}>
        <DayColumns rowCount={units.length} />
        <DayHeader onPressDate={view.zoomInOnDate} />
        <GestureDetector gesture={gesture}>
          <View collapsable={false} onLayout={handleLayout} style={styles.rows}>
            <AnimatedFlashList
              ref={listRef}
              data={units}
              keyExtractor={(unit) => unit.id}
              renderItem={renderRow}
              drawDistance={3 * ROW_HEIGHT}
              onScroll={handleScroll}
              scrollEventThrottle={16}
              refreshControl={refreshControl}
              contentContainerStyle={styles.listContent}
            />
            {drag && <DragOverlay drag={drag} finger={finger} listScroll={listScroll} />}
          </View>
        </GestureDetector>
      </View>
    </GridContext>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  loading: { opacity: 0.5, pointerEvents: 'none' },
  rows: { flex: 1 },
  listContent: { paddingBottom: GRID_BOTTOM_PADDING },
}));
