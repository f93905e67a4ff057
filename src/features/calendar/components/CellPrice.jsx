import { StyleSheet } from 'react-native';

import { Text } from '../../../components';
import { estimateTextWidth, formatCellPrice } from '../gridText';

const FONT_SIZE = 11.5;
// A line is condensed to at most about three quarters of its width before the price wraps.
const MIN_DIGIT_WIDTH = 4.7;
const MAX_LINE_LENGTH = 7;

/** An exact price in a cell that is `width` points wide. */
export function CellPrice({ price, width, color, style }) {
  const maxLength = Math.min(MAX_LINE_LENGTH, Math.max(4, Math.floor(width / MIN_DIGIT_WIDTH)));
  const lines = formatCellPrice(price, maxLength);
  const textWidth = Math.max(...lines.map((line) => estimateTextWidth(line, FONT_SIZE)));
  const excessWidth = textWidth - width;
  return (
    <Text
      variant="caption"
      color={color}
      maxFontSizeMultiplier={1}
      style={[
        styles.price,
        excessWidth > 0 && {
          width: textWidth,
          marginHorizontal: -excessWidth / 2,
          transform: [{ scaleX: width / textWidth }],
        },
        style,
      ]}
    >
      {lines.join('\n')}
    </Text>
  );
}

const styles = StyleSheet.create({
  price: { flexShrink: 0, fontSize: FONT_SIZE, lineHeight: 13, textAlign: 'center' },
});
