import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Stacks its children. `gap` is a key of `spacing`; `isFlexible` fills the remaining space. */
export function Column({ gap, isFlexible, style, ...props }) {
  return (
    <View
      style={[gap && { rowGap: spacing[gap] }, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

/** Lines its children up, centred vertically. `isSpread` pushes them to both ends. */
export function Row({ gap = 'sm', isSpread, isWrapping, style, ...props }) {
  const rowStyle = [styles.row, isSpread && styles.spread, isWrapping && styles.wrapping];
  return <Column style={[rowStyle, { columnGap: spacing[gap] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
