import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Stacks its children. `gap` is a key of `spacing`; `isFlexible` fills the remaining space. */
export function Column({ gap, isFlexible, style, ...props }) {
  return <View style={[rowGapStyles[gap], isFlexible && styles.flexible, style]} {...props} />;
}

/** Lines its children up, centred vertically. `isSpread` pushes them to both ends. */
export function Row({ gap = 'sm', isFlexible, isSpread, isWrapping, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        columnGapStyles[gap],
        isFlexible && styles.flexible,
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...props}
    />
  );
}

function createGapStyles(propertyName) {
  const entries = Object.entries(spacing).map(([name, size]) => [name, { [propertyName]: size }]);
  return StyleSheet.create(Object.fromEntries(entries));
}

const rowGapStyles = createGapStyles('rowGap');
const columnGapStyles = createGapStyles('columnGap');
const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
