import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, useTheme } from '../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

/** A pulsing placeholder for content that is loading. Its children are in the content's shape. */
export function Skeleton({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 14, radius = 7, style }) {
  const backgroundColor = useTheme().colors.border;
  return <View style={[{ width, height, borderRadius: radius, backgroundColor }, style]} />;
}

/** An avatar with two lines of text. */
export function SkeletonRow() {
  return (
    <Row gap="md">
      <SkeletonBlock width={44} height={44} radius={radii.pill} />
      <Column gap="sm" isFlexible>
        <SkeletonBlock width="55%" />
        <SkeletonBlock width="35%" height={12} />
      </Column>
    </Row>
  );
}

/** A name and a figure. */
export function SkeletonValueRow() {
  return (
    <Row isSpread>
      <SkeletonBlock width="45%" height={20} />
      <SkeletonBlock width="18%" height={20} />
    </Row>
  );
}

/** A card of `rowCount` skeleton rows. */
export function SkeletonCard({ rowCount = 3, RowComponent = SkeletonRow }) {
  return (
    <Card style={styles.card}>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowComponent key={index} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, padding: spacing.lg, gap: spacing.md, overflow: 'hidden' },
  card: { gap: spacing.xl },
});
