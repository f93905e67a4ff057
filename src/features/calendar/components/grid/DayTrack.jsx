import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useGrid } from '../../hooks/useGrid';

/** The part of the grid that scrolls sideways. All tracks follow one shared value. */
export function DayTrack({ style, children }) {
  const { scrollX, contentWidth } = useGrid();
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View style={styles.viewport}>
      <Animated.View style={[styles.content, { width: contentWidth }, style, scrollStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

/** A track that covers its parent except for the unit column, and ignores touches. */
export function DayTrackLayer({ style, children }) {
  const { unitColumnWidth } = useGrid();
  return (
    <View aria-hidden style={[styles.layer, { left: unitColumnWidth }, style]}>
      <DayTrack style={styles.layerContent}>{children}</DayTrack>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1 },
  layerContent: { flexDirection: 'row' },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
