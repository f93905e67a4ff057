import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { GridText } from './GridText';
import { estimateTextWidth } from '../../gridText';
import { useGrid, useIsFullyMounted } from '../../hooks/useGrid';

export const BAR_ICON_SIZE = 14;
const FONT_SIZE = 12;
const COMPACT_FONT_SIZE = 10.5;
// The margins and borders of a BarShape.
const SHAPE_INSET = 4;

/**
 * Returns the padding `style` for the BarShape at `frame`, and `fits`, which tests whether a text
 * fits beside marks of `markWidths`.
 */
export function useBarLayout({ width }) {
  const { dayWidth, isCompact, textScale } = useGrid();
  const isTight = isCompact || width <= dayWidth;
  const fontSize = isCompact ? COMPACT_FONT_SIZE : FONT_SIZE * textScale;
  const style = isTight ? styles.tight : styles.regular;
  const { paddingLeft, gap } = isTight ? TIGHT_SPACING : REGULAR_SPACING;

  function fits(text, markWidths) {
    const usedWidth = markWidths.reduce((sum, markWidth) => sum + markWidth + gap, paddingLeft);
    return usedWidth + estimateTextWidth(text, fontSize) <= width - SHAPE_INSET;
  }

  return { style, fits };
}

/** The content of the BarShape at `frame`. It stays in view while the bar's start scrolls out. */
export function BarLabel({ frame: { left, width }, children }) {
  const { maxScrollX, dayWidth } = useGrid();
  const isFullyMounted = useIsFullyMounted();
  const maxOffset = Math.min(width - dayWidth, maxScrollX - left);
  // An animated view is slow to mount, so a label has none unless it can move.
  if (maxOffset <= 0 || !isFullyMounted) return children;
  return (
    <StickyView left={left} maxOffset={maxOffset}>
      {children}
    </StickyView>
  );
}

/** Follows the grid's horizontal scrolling past `left`, for at most `maxOffset` points. */
function StickyView({ left, maxOffset, children }) {
  const { scrollX } = useGrid();
  const offset = useDerivedValue(() => clamp(scrollX.get() - left, 0, maxOffset));
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return <Animated.View style={[styles.sticky, offsetStyle]}>{children}</Animated.View>;
}

export function BarText({ tint, children }) {
  return (
    <GridText variant="captionStrong" color={tint}>
      {children}
    </GridText>
  );
}

const REGULAR_SPACING = { paddingLeft: 6, gap: 4 };
const TIGHT_SPACING = { paddingLeft: 2, gap: 2 };

const styles = StyleSheet.create({
  regular: REGULAR_SPACING,
  tight: TIGHT_SPACING,
  sticky: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: REGULAR_SPACING.gap },
});
