import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import Animated, { useSharedValue } from 'react-native-reanimated';

import { DayColumns } from './DayColumns';
import { DayHeader } from './DayHeader';
import { DayTrack } from './DayTrack';
import { DragOverlay } from './DragOverlay';
import { buildGroupHeadings, GroupCounts, GroupHeading } from './GroupRow';
import { buildHeadingLines, UnitHeading } from './UnitHeading';
import { UnitRow } from './UnitRow';
import { useIsFirstPaint } from '../../../../hooks/useIsFirstPaint';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { createStyles } from '../../../../theme';
import { calculateGridMetrics, GRID_BOTTOM_PADDING } from '../../gridMetrics';
import { buildGridModel } from '../../gridModel';
import { GridContext, IsFullyMountedContext } from '../../hooks/useGrid';
import { useGridDrag } from '../../hooks/useGridDrag';
import { useGridSwipe } from '../../hooks/useGridSwipe';
import { useRowWindow } from '../../hooks/useRowWindow';

/**
 * Units as rows and days as columns. `selection` is the `{ unit, cells }` to highlight. `handlers`
 * has `onSelectNights`, `onPressStay`, `onPressUnit` and `onPressBlock`, and must be stable.
 */
export function CalendarGrid({
  calendar,
  view,
  today,
  isLoading,
  selection,
  refreshControl,
  handlers,
  onMoveStay,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currency } = useCurrentProperty();
  const { width, fontScale } = useWindowDimensions();
  const metrics = useMemo(
    () => calculateGridMetrics(width, fontScale, view.isZoomedOut),
    [width, fontScale, view.isZoomedOut],
  );
  const { isPressSuppressed, suppressPress } = usePressSuppression();
  const { scrollX, swipeGesture } = useGridSwipe(view, metrics.maxScrollX, suppressPress);
  const grid = useMemo(
    () => ({
      ...metrics,
      ...buildGridModel(calendar, today),
      ...handlers,
      channels: calendar.channels,
      headingLines: buildHeadingLines(calendar.units, metrics),
      groupHeadings: buildGroupHeadings(calendar.unitGroups, metrics),
      t,
      currency,
      scrollX,
      isPressSuppressed,
    }),
    [metrics, calendar, today, handlers, t, currency, scrollX, isPressSuppressed],
  );
  const isFullyMounted = !useIsFirstPaint();
  const { listScroll, topRow, slots } = useRowWindow(grid, isFullyMounted);
  const { listRef, scrollY, handleScroll, handleLayout } = listScroll;
  const { drag, touch, dragGesture } = useGridDrag({ grid, scrollY, suppressPress, onMoveStay });
  const gesture = useCompetingGestures(dragGesture, swipeGesture);
  const groups = grid.groups.slice(slots[0].row.groupIndex + 1, slots.at(-1).row.groupIndex + 1);
  const draggedRow = grid.rows[drag?.rowIndex];

  return (
    <GridContext value={grid}>
      <IsFullyMountedContext value={isFullyMounted}>
        <View aria-busy={isLoading} style={[styles.grid, isLoading && styles.loading]}>
          <DayColumns />
          <DayHeader group={grid.groups[topRow.groupIndex]} onPressDate={view.zoomInOnDate} />
          <GestureDetector gesture={gesture}>
            <View collapsable={false} onLayout={handleLayout} style={styles.list}>
              <Animated.ScrollView
                ref={listRef}
                onScroll={handleScroll}
                scrollEventThrottle={16}
                scrollEnabled={!drag}
                refreshControl={refreshControl}
                contentContainerStyle={[styles.rows, { height: grid.height + GRID_BOTTOM_PADDING }]}
              >
                <View style={{ width: grid.unitColumnWidth }}>
                  {groups.map((group) => (
                    <GroupHeading key={group.top} group={group} top={group.top} />
                  ))}
                  {slots.map(({ key, row }) => (
                    <UnitHeading key={key} row={row} lines={grid.headingLines.get(row.unit.name)} />
                  ))}
                </View>
                <DayTrack>
                  {groups.map((group) => (
                    <GroupCounts key={group.top} group={group} top={group.top} />
                  ))}
                  {slots.map(({ key, row }) => (
                    <UnitRow
                      key={key}
                      row={row}
                      draggedNight={row === draggedRow ? drag.stay?.firstNight : undefined}
                      selectedCells={
                        selection?.unit.id === row.unit.id ? selection.cells : undefined
                      }
                    />
                  ))}
                </DayTrack>
              </Animated.ScrollView>
              {drag && <DragOverlay drag={drag} touch={touch} listScroll={listScroll} />}
            </View>
          </GestureDetector>
        </View>
      </IsFullyMountedContext>
    </GridContext>
  );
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
  list: { flex: 1 },
  rows: { flexDirection: 'row' },
}));
