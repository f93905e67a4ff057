import { useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playImpactHaptic } from '../../../device/haptics';
import { useIsOffline } from '../../../stores/connectionStore';
import { createDrag, getDragTarget } from '../dragGeometry';
import { LONG_PRESS_MS, ROW_HEIGHT } from '../gridMetrics';
import { coversColumn } from '../gridModel';

export const RETURN_DURATION_MS = 240;

/**
 * A long press and drag, which selects free nights or moves a stay. `touch` is its position within
 * the visible cells. Once a bar is dropped, `drag.fixedTarget` holds it in place.
 * `onMoveStay` resolves to whether the stay moved; if it did not, the bar returns.
 */
export function useGridDrag({ grid, scrollY, suppressPress, onMoveStay }) {
  const { days, rows, dayWidth, unitColumnWidth, scrollX, onSelectNights } = grid;
  const isOffline = useIsOffline();
  const touch = useSharedValue({ x: 0, y: 0, translationX: 0, translationY: 0 });
  const [drag, setDrag] = useState(null);
  // The touch can end before `drag` has rendered.
  const startedDrag = useRef(null);

  function startDrag(origin) {
    const newDrag = createDrag(grid, origin, dayWidth);
    if (!newDrag || (newDrag.stay && isOffline)) return;
    playImpactHaptic();
    startedDrag.current = newDrag;
    setDrag(newDrag);
  }

  async function dropStay(droppedDrag, target) {
    const { stay, rowIndex, column, origin } = droppedDrag;
    const columnOffset = target.firstColumn - stay.firstColumn;
    if (columnOffset === 0 && target.rowIndex === rowIndex) return;

    setDrag({ ...droppedDrag, fixedTarget: target });
    const drop = {
      reservationId: stay.reservationId,
      sourceUnit: rows[rowIndex].unit,
      targetUnit: rows[target.rowIndex].unit,
      night: days[column].date,
      targetNight: days[column + columnOffset].date,
    };
    const source = getDragTarget(droppedDrag, origin);
    const restoreDates = () =>
      setDrag({ ...droppedDrag, fixedTarget: { ...source, rowIndex: target.rowIndex } });
    if (await onMoveStay(drop, restoreDates)) return;
    setDrag({ ...droppedDrag, fixedTarget: source });
    await new Promise((resolve) => setTimeout(resolve, RETURN_DURATION_MS));
  }

  async function endDrag(point, isCancelled) {
    const endedDrag = startedDrag.current;
    startedDrag.current = null;
    if (endedDrag && !isCancelled) {
      const target = getDragTarget(endedDrag, point);
      if (endedDrag.stay) {
        await dropStay(endedDrag, target);
      } else {
        const cells = endedDrag.cells.filter(({ column }) => coversColumn(target, column));
        onSelectNights({ unit: rows[target.rowIndex].unit, cells });
      }
    }
    setDrag(null);
  }

  const trackTouch = ({ x, y, translationX, translationY }) => {
    'worklet';
    touch.set({ x: x - unitColumnWidth, y, translationX, translationY });
  };

  const getTouchPoint = () => {
    'worklet';
    return { x: touch.get().x + scrollX.get(), y: touch.get().y + scrollY.get() };
  };

  const dragGesture = usePanGesture({
    enabled: !drag?.fixedTarget,
    activateAfterLongPress: LONG_PRESS_MS,
    // The default equals the touch slop, so a scroll that hit it exactly would start a drag at once.
    // With a greater distance, moving before the long press always fails the gesture first.
    minDistance: ROW_HEIGHT,
    maxPointers: 1,
    hitSlop: { left: -unitColumnWidth },
    onActivate: (event) => {
      'worklet';
      trackTouch(event);
      scheduleOnRN(startDrag, getTouchPoint());
    },
    onUpdate: trackTouch,
    onDeactivate: ({ canceled }) => {
      'worklet';
      suppressPress();
      scheduleOnRN(endDrag, getTouchPoint(), canceled);
    },
  });

  return { drag, touch, dragGesture };
}
