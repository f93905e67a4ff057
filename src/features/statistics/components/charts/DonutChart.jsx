import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../../../components';
import { spacing, useTheme } from '../../../../theme';
import { findSliceIndex, listSliceRanges } from '../../chartGeometry';

const SIZE = 124;
const CENTER = SIZE / 2;
const THICKNESS = 19;
const SELECTED_THICKNESS = 24;
const RADIUS = CENTER - SELECTED_THICKNESS / 2;
const HOLE_RADIUS = CENTER - SELECTED_THICKNESS;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SLICE_GAP = 2;
// Smaller than the hole, so that the ring is a large enough touch target.
const DESELECT_RADIUS = 20;

/**
 * `slices` are `{ id, value, color }`, and `value` and `caption` fill the centre. `onSelect` gets
 * the id of a tapped slice, or null for the centre. `hasOutline` sets dark slices off a dark card.
 */
export function DonutChart({
  slices,
  selectedSlice,
  onSelect,
  summary,
  value,
  caption,
  hasOutline,
}) {
  const { colors } = useTheme();
  const ranges = listSliceRanges(slices.map((slice) => slice.value));
  const gap = slices.length > 1 ? SLICE_GAP : 0;

  function selectSliceAt({ x, y }) {
    const [offsetX, offsetY] = [x - CENTER, y - CENTER];
    const isInCenter = Math.hypot(offsetX, offsetY) < DESELECT_RADIUS;
    onSelect(isInCenter ? null : slices[findSliceIndex(ranges, offsetX, offsetY)].id);
  }

  const tapGesture = useTapGesture({ disableReanimated: true, onActivate: selectSliceAt });

  function renderSlice(slice, index) {
    const { start, end } = ranges[index];
    const arcLength = Math.max((end - start) * CIRCUMFERENCE - gap, 1);
    return (
      <Circle
        key={slice.id}
        cx={CENTER}
        cy={CENTER}
        r={RADIUS}
        fill="none"
        stroke={slice.color}
        strokeWidth={slice === selectedSlice ? SELECTED_THICKNESS : THICKNESS}
        strokeOpacity={selectedSlice && slice !== selectedSlice ? 0.3 : 1}
        strokeDasharray={[arcLength, CIRCUMFERENCE]}
        transform={`rotate(${start * 360 - 90} ${CENTER} ${CENTER})`}
      />
    );
  }

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          {hasOutline && (
            <Circle
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              fill="none"
              stroke={colors.channelOutline}
              strokeWidth={THICKNESS + 2}
            />
          )}
          {slices.map(renderSlice)}
        </Svg>
        <View style={styles.center}>
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit isCentered>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1} isCentered>
            {caption}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  center: { width: 2 * HOLE_RADIUS - spacing.sm },
});
