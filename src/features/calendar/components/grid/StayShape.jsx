import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { useTheme } from '../../../../theme';

const CORNER_RADIUS = 2;

/**
 * A bar that leans `slant` points beyond `width`, into the departure day. Back-to-back bars
 * therefore meet along a diagonal gap. An end that is cut off by the page is upright.
 */
export function StayShape({ status, width, height, slant, isStartCut, isEndCut, children }) {
  const color = useTheme().colors.statusBars[status];
  const gap = slant / 3;
  const [top, bottom] = [CORNER_RADIUS, height - CORNER_RADIUS];
  const [start, end] = [gap + CORNER_RADIUS, width - CORNER_RADIUS];
  const corners = [
    [isStartCut ? 0 : start + slant, top],
    [isEndCut ? end : end + slant, top],
    [end, bottom],
    [isStartCut ? 0 : start, bottom],
  ];
  return (
    <View style={[styles.bar, { width, height }]}>
      <Svg aria-hidden width={width + slant} height={height} style={styles.shape}>
        <Polygon
          points={corners.join(' ')}
          fill={color}
          stroke={color}
          strokeWidth={2 * CORNER_RADIUS}
          strokeLinejoin="round"
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', pointerEvents: 'none' },
  shape: { position: 'absolute', top: 0, left: 0 },
});
