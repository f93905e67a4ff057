import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, Text, Touchable } from '../../../components';
import { createStyles, radii, spacing, useTheme } from '../../../theme';

const CARD_HEIGHT = 52;
export const ROW_HEIGHT = CARD_HEIGHT + spacing.sm;

/** A drag of the handle calls `onMove(unitId, targetIndex)` each time it passes another row. */
export function SortableUnitRow({ unit, index, lastIndex, onMove, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { primary, border } = useTheme().colors;
  const unitId = unit.id;
  const restingOffset = index * ROW_HEIGHT;
  const startOffset = useSharedValue(0);
  const dragOffset = useSharedValue(null);

  const dragGesture = usePanGesture({
    // This offset is below the ScrollView's, so the drag gesture activates first.
    activeOffsetY: [-2, 2],
    onActivate: () => {
      startOffset.set(restingOffset);
    },
    onUpdate: ({ translationY }) => {
      const offset = clamp(startOffset.get() + translationY, 0, lastIndex * ROW_HEIGHT);
      const previousIndex = Math.round((dragOffset.get() ?? startOffset.get()) / ROW_HEIGHT);
      const targetIndex = Math.round(offset / ROW_HEIGHT);
      dragOffset.set(offset);
      if (targetIndex !== previousIndex) scheduleOnRN(onMove, unitId, targetIndex);
    },
    onFinalize: () => {
      dragOffset.set(null);
    },
  });

  const positionStyle = useAnimatedStyle(() => {
    const offset = dragOffset.get();
    return {
      zIndex: offset === null ? 0 : 1,
      borderColor: offset === null ? border : primary,
      transform: [{ translateY: offset ?? withTiming(restingOffset, { duration: 160 }) }],
    };
  });

  return (
    <Animated.View style={[styles.card, positionStyle]}>
      <Touchable
        aria-label={t('units.reorder.position', { name: unit.name, position: index + 1 })}
        onPress={onPress}
        style={styles.label}
      >
        <Text variant="label" color="textMuted" isTabular style={styles.position}>
          {index + 1}
        </Text>
        <Text variant="title" numberOfLines={1}>
          {unit.name}
        </Text>
      </Touchable>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.handle}>
          <Icon name="drag-horizontal-variant" size={24} color="textMuted" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: CARD_HEIGHT,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  position: { minWidth: spacing.xl, flexShrink: 0 },
  handle: { width: 56, height: CARD_HEIGHT, alignItems: 'center', justifyContent: 'center' },
}));
