import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { DayColumns } from './DayColumns';
import { DayHeader } from './DayHeader';
import { DragOverlay } from './DragOverlay';
import { UnitRow } from './UnitRow';
import { CALENDAR_PAGE_DAY_COUNT } from '../../../../config/limits';
import { createStyles } from '../../../../theme';
import { calculateGridMetrics, GRID_BOTTOM_PADDING, ROW_HEIGHT } from '../../gridMetrics';
import { buildDays } from '../../gridModel';
import { GridContext } from '../../hooks/useGrid';
import { useGridDrag } from '../../hooks/useGridDrag';
import { useGridSwipe } from '../../hooks/useGridSwipe';

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList);
// By default the list fills the screen two rows at a time, with a layout pass after each batch.
const LIST_OVERRIDES = { initialDrawBatchSize: 16 };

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
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const metrics = useMemo(
    () => calculateGridMetrics(width, view.isZoomedOut),
    [width, view.isZoomedOut],
  );
  // The columns out of view mount after the first paint.
  const mountedColumnCount = useDeferredValue(CALENDAR_PAGE_DAY_COUNT, metrics.visibleColumnCount);
  const { isPressSuppressed, suppressPress } = usePressSuppression();
  const { scrollX, swipeGesture } = useGridSwipe(view, metrics.maxScrollX, suppressPress);
  const grid = useMemo(
    () => ({ ...metrics, t, scrollX, isPressSuppressed, days: buildDays(dailyOccupancy, today) }),
    [metrics, t, scrollX, isPressSuppressed, dailyOccupancy, today],
  );
  const listScroll = useListScroll();
  const { listRef, scrollY, handleScroll, handleLayout } = listScroll;
  const { drag, touch, dragGesture } = useGridDrag({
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
      mountedColumnCount={mountedColumnCount}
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
        <DayHeader mountedColumnCount={mountedColumnCount} onPressDate={view.zoomInOnDate} />
        <GestureDetector gesture={gesture}>
          <View collapsable={false} onLayout={handleLayout} style={styles.rows}>
            <AnimatedFlashList
              ref={listRef}
              data={units}
              keyExtractor={(unit) => unit.id}
              renderItem={renderRow}
              drawDistance={3 * ROW_HEIGHT}
              overrideProps={LIST_OVERRIDES}
              onScroll={handleScroll}
              scrollEventThrottle={16}
              refreshControl={refreshControl}
              contentContainerStyle={styles.listContent}
            />
            {drag && <DragOverlay drag={drag} touch={touch} listScroll={listScroll} />}
          </View>
        </GestureDetector>
      </View>
    </GridContext>
  );
}

/** Makes a list's vertical offset and height readable on the UI thread. */
function useListScroll() {
  const listRef = useAnimatedRef();
  const listHeight = useSharedValue(0);
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const handleLayout = (event) => listHeight.set(event.nativeEvent.layout.height);
  return { listRef, listHeight, scrollY, handleScroll, handleLayout };
}

/** A gesture calls `suppressPress` when it ends, so that its release does not also press a cell. */
function usePressSuppression() {
  const isPressSuppressed = useSharedValue(false);
  const suppressPress = () => {
    'worklet';
    isPressSuppressed.set(true);
    requestAnimationFrame(() => isPressSuppressed.set(false));
  };
  return { isPressSuppressed, suppressPress };
}

const useStyles = createStyles((colors) => ({
  grid: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  loading: { opacity: 0.5, pointerEvents: 'none' },
  rows: { flex: 1 },
  listContent: { paddingBottom: GRID_BOTTOM_PADDING },
}));
