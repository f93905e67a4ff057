import { StyleSheet } from 'react-native';

import { ListRow, Text } from '../../../components';

/** A list row that ends in a figure, which is never truncated. */
export function ValueRow({ value, isTotal = false, ...props }) {
  return (
    <ListRow
      accessible
      trailing={
        <Text
          variant={isTotal ? 'section' : 'title'}
          color={isTotal ? 'primary' : 'text'}
          isTabular
        >
          {value}
        </Text>
      }
      style={styles.row}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ row: { minHeight: 48 } });
