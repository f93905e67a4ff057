import { StyleSheet, View } from 'react-native';

import { Card, Icon, ValueRow } from '../../../components';
import { spacing } from '../../../theme';

// The longest word of a title, such as "Accommodation". A value that leaves less moves below it.
const MIN_TITLE_WIDTH = 124;

/** A titled card whose children are rows with their own vertical padding. */
export function RowsCard({ children, ...props }) {
  return (
    <Card style={styles.card} {...props}>
      <View>{children}</View>
    </Card>
  );
}

/** A ValueRow that opens what adds up to it. Without `onPress`, its value still lines up. */
export function FigureRow(props) {
  const chevron = (
    <View style={styles.chevron}>{props.onPress && <Icon name="chevron-right" />}</View>
  );
  return <ValueRow minTextWidth={MIN_TITLE_WIDTH} trailing={chevron} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  chevron: { width: 20, marginHorizontal: -6 },
});
