import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { GridText } from './GridText';
import { Icon } from '../../../../components';
import { fonts } from '../../../../theme';
import { useGrid } from '../../hooks/useGrid';

const REGULAR_SIZES = { inset: 10, icon: 14, gap: 3, character: 7.2 };
const COMPACT_SIZES = { inset: 6, icon: 12, gap: 2, character: 5.6 };
// The part of a bar's slanted end that text can use.
const LABEL_OVERHANG = 2;

/**
 * The icon and text of the bar at `frame`. They stay in view while the bar's start scrolls out.
 * `getText` takes the number of characters that fit.
 */
export function BarLabel({ frame: { left, width }, icon, color, getText, style }) {
  const { maxScrollX, dayWidth, isCompact } = useGrid();
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const maxLength = Math.floor((width - sizes.inset - sizes.icon - sizes.gap) / sizes.character);
  const boundsStyle = [styles.bounds, { width: width + LABEL_OVERHANG }, style];
  const labelStyle = [styles.label, { paddingLeft: sizes.inset, gap: sizes.gap }];
  const content = (
    <>
      <Icon name={icon} size={sizes.icon} color={color} />
      {maxLength > 1 && (
        <GridText variant={width > dayWidth ? 'label' : 'small'} color={color} style={styles.text}>
          {getText(maxLength)}
        </GridText>
      )}
    </>
  );

  // An animated view is slow to mount, so a label that can never move has none.
  const maxOffset = Math.min(width - dayWidth, maxScrollX - left);
  if (maxOffset <= 0) return <View style={[boundsStyle, labelStyle]}>{content}</View>;
  return (
    <View style={boundsStyle}>
      <StickyView left={left} maxOffset={maxOffset} style={labelStyle}>
        {content}
      </StickyView>
    </View>
  );
}

/** Follows the grid's horizontal scrolling past `left`, for at most `maxOffset` points. */
function StickyView({ left, maxOffset, style, children }) {
  const { scrollX } = useGrid();
  const offset = useDerivedValue(() => clamp(scrollX.get() - left, 0, maxOffset));
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  bounds: { overflow: 'hidden', pointerEvents: 'none' },
  label: { flexDirection: 'row', alignItems: 'center' },
  text: { fontFamily: fonts.semiBold },
});
