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
  const { scrollX, dayWidth, isCompact } = useGrid();
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const maxLength = Math.floor((width - sizes.inset - sizes.icon - sizes.gap) / sizes.character);
  const offset = useDerivedValue(() => clamp(scrollX.get() - left, 0, width - dayWidth));
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View style={[styles.bounds, { width: width + LABEL_OVERHANG }, style]}>
      <Animated.View
        style={[styles.label, { paddingLeft: sizes.inset, gap: sizes.gap }, offsetStyle]}
      >
        <Icon name={icon} size={sizes.icon} color={color} />
        {maxLength > 1 && (
          <GridText
            variant={width > dayWidth ? 'label' : 'small'}
            color={color}
            style={styles.text}
          >
            {getText(maxLength)}
          </GridText>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { overflow: 'hidden' },
  label: { flexDirection: 'row', alignItems: 'center' },
  text: { fontFamily: fonts.semiBold },
});
