import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '../device/haptics';
import { createStyles, radii, shadows, sizes } from '../theme';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** A switch with a 44 pt touch target. `label` is read by screen readers. */
export function Switch({ label, value, onValueChange, disabled = false }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  function toggleValue() {
    playSelectionHaptic();
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
      style={[styles.touchTarget, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  touchTarget: { height: sizes.touchTarget, marginVertical: -4, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: shadows.card,
  },
}));
