import { StyleSheet } from 'react-native';

import { Text } from '../../../../components';
import { useGrid } from '../../hooks/useGrid';

/** Text in a cell of fixed size. It shrinks with the zoom and follows the font scale only so far. */
export function GridText({ style, ...props }) {
  const { isCompact, textScale } = useGrid();
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={textScale}
      style={isCompact ? [style, styles.compact] : style}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  compact: { fontSize: 11, lineHeight: 13, letterSpacing: -0.4 },
});
