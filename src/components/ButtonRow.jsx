import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Puts buttons side by side, or one above the other when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '35%', maxWidth: '100%' },
});
