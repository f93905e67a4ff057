import { StyleSheet } from 'react-native';

import { ListRow } from './ListRow';
import { Text } from './Text';

const MIN_TEXT_WIDTH = 76;

/** A list row that ends in a figure. */
export function ValueRow({ value, isTotal, ...props }) {
  const accessory = <RowValue value={value} isTotal={isTotal} />;
  return (
    <ListRow
      accessible
      accessory={accessory}
      minTextWidth={MIN_TEXT_WIDTH}
      style={styles.row}
      {...props}
    />
  );
}

export function RowValue({ value, isTotal }) {
  return (
    <Text
      variant={isTotal ? 'section' : 'title'}
      color={isTotal ? 'primary' : 'text'}
      isTabular
      style={styles.value}
    >
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 48 }, value: { flexShrink: 0 } });
