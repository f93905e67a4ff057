import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { OccupancyPlot } from './OccupancyPlot';
import { useTheme } from '../../../../theme';
import { createLineScale } from '../../chartGeometry';

const HEIGHT = 148;
const MARGINS = { left: 42, right: 8, top: 12, bottom: 22 };

/** `onSelect` gets the index of the day under a tap or a drag. */
export function OccupancyLineChart({
  days,
  previousPercentages,
  selectedIndex,
  onSelect,
  summary,
}) {
  const [width, setWidth] = useState(0);
  const scale = useMemo(
    () =>
      createLineScale(days.length, {
        left: MARGINS.left,
        right: width - MARGINS.right,
        top: MARGINS.top,
        bottom: HEIGHT - MARGINS.bottom,
      }),
    [days.length, width],
  );

  const selectDayAt = ({ x }) => onSelect(scale.findNearestIndex(x));
  const panGesture = usePanGesture({
    disableReanimated: true,
    // A drag that starts vertically scrolls the screen instead.
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onActivate: selectDayAt,
    onUpdate: selectDayAt,
  });
  const tapGesture = useTapGesture({ disableReanimated: true, onActivate: selectDayAt });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <OccupancyPlot days={days} previousPercentages={previousPercentages} scale={scale} />
        )}
        {selectedIndex !== null && (
          <Cursor
            scale={scale}
            index={selectedIndex}
            percentage={days[selectedIndex].occupancyPct}
          />
        )}
      </View>
    </GestureDetector>
  );
}

function Cursor({ scale, index, percentage }) {
  const { colors } = useTheme();
  const x = scale.getX(index);
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Line x1={x} x2={x} y1={scale.top} y2={scale.bottom} stroke={colors.textMuted} />
      <Circle
        cx={x}
        cy={scale.getY(percentage)}
        r={6}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
