import { View } from 'react-native';

import { playSelectionHaptic } from '../device/haptics';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { createStyles, MAX_BAR_FONT_SCALE, radii, shadows, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

/** `options` is a list of `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const widthStyle =
    useIsCompactLayout() || options.length > 4 ? styles.labelWidth : styles.equalWidth;

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => selectOption(option)}
            style={[styles.segment, widthStyle, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              isCentered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    minHeight: sizes.touchTarget,
    padding: TRACK_PADDING,
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.tints.grey.background,
  },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1 },
  segment: {
    paddingHorizontal: spacing.xs,
    justifyContent: 'center',
    borderRadius: radii.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
