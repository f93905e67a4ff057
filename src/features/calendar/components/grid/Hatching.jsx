import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useForegroundColor } from '../../../../theme';

const LINE_SPACING = 8;

/** Diagonal lines over the top left `width` × `height` points of its parent. */
export function Hatching({ width, height, color = 'borderStrong', lineWidth = 1 }) {
  const stroke = useForegroundColor(color);
  const lines = Array.from(
    { length: Math.ceil((width + height) / LINE_SPACING) },
    (_, index) => `M${index * LINE_SPACING} 0l${-height} ${height}`,
  );
  return (
    <Svg aria-hidden width={width} height={height} style={styles.hatching}>
      <Path d={lines.join('')} stroke={stroke} strokeWidth={lineWidth} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  hatching: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
