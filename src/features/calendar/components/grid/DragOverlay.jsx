import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DayTrackLayer } from './DayTrack';
import { SelectionFrame } from './SelectionFrame';
import { StayShape } from './StayBar';
import { playSelectionHaptic } from '../../../../device/haptics';
import { getDragTarget } from '../../dragGeometry';
import { ROW_HEIGHT } from '../../gridMetrics';
import { useEdgeScroll } from '../../hooks/useEdgeScroll';
import { useGrid } from '../../hooks/useGrid';
import { RETURN_DURATION_MS } from '../../hooks/useGridDrag';

/** Outlines the nights under a drag, and draws the dragged bar. It runs on the UI thread. */
export function DragOverlay({ drag, touch, listScroll }) {
  const { scrollX, dayWidth } = useGrid();
  const { scrollY } = listScroll;
  useEdgeScroll(drag, touch, listScroll);
  const point = useDerivedValue(() => ({
    x: touch.get().x + scrollX.get(),
    y: touch.get().y + scrollY.get(),
  }));
  const target = useDerivedValue(() => drag.fixedTarget ?? getDragTarget(drag, point.get()));

  useAnimatedReaction(
    () => Object.values(target.get()).join(),
    (targetKey, previousKey) => {
      if (previousKey !== null && targetKey !== previousKey) scheduleOnRN(playSelectionHaptic);
    },
  );

  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollY.get() }] }));
  const frameStyle = useAnimatedStyle(() => {
    const { rowIndex, firstColumn, lastColumn } = target.get();
    return {
      width: (lastColumn - firstColumn + 1) * dayWidth,
      transform: [{ translateX: firstColumn * dayWidth }, { translateY: drag.rowTops[rowIndex] }],
    };
  });

  return (
    <DayTrackLayer>
      <Animated.View style={scrollStyle}>
        <SelectionFrame style={frameStyle} />
        {drag.stay && <DraggedBar drag={drag} point={point} />}
      </Animated.View>
    </DayTrackLayer>
  );
}

function DraggedBar({ drag: { stay, origin, rowIndex, rowTops, dayWidth, fixedTarget }, point }) {
  const left = stay.firstColumn * dayWidth;
  const width = (stay.lastColumn - stay.firstColumn + 1) * dayWidth;

  const positionStyle = useAnimatedStyle(() => {
    const timing = { duration: RETURN_DURATION_MS };
    const translateX = fixedTarget
      ? withTiming(fixedTarget.firstColumn * dayWidth, timing)
      : left + point.get().x - origin.x;
    const translateY = fixedTarget
      ? withTiming(rowTops[fixedTarget.rowIndex], timing)
      : rowTops[rowIndex] + point.get().y - origin.y;
    return { transform: [{ translateX }, { translateY }] };
  });

  return (
    <Animated.View style={[styles.bar, { width }, positionStyle]}>
      <StayShape stay={stay} frame={{ left, width }} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', height: ROW_HEIGHT - 1, justifyContent: 'center' },
});
