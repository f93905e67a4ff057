import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components';
import { spacing } from '../../../theme';

/** A titled card whose children are rows with their own vertical padding. */
export function RowsCard({ children, ...props }) {
  return (
    <Card style={styles.card} {...props}>
      <View>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingBottom: spacing.sm } });
