import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../../components';
import { spacing } from '../../../theme';

/** A virtualized list of cards, below `children`. */
export function CardList({ items, renderCard, children }) {
  return (
    <FlashList
      tabIndex={0}
      data={items}
      renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
      ListHeaderComponent={<Column gap="md">{children}</Column>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  item: { paddingTop: spacing.md },
});
