import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton, Text, Touchable } from '../../../../components';
import { createStyles, radii, sizes, spacing } from '../../../../theme';

/** One chip per filter in use, of `useListFilters().filters`. `onOpen` takes the filter's name. */
export function FilterChips({ filters, onOpen }) {
  const styles = useStyles();
  const activeFilters = filters.filter(({ summary }) => summary !== null);
  if (activeFilters.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {activeFilters.map((filter) => (
        <FilterChip key={filter.name} filter={filter} onPress={() => onOpen(filter.name)} />
      ))}
    </ScrollView>
  );
}

/** Two buttons of full touch height in front of one pill: one edits the filter, one removes it. */
function FilterChip({ filter, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <View style={styles.pill} />
      <Touchable onPress={onPress} style={styles.editButton}>
        <Text variant="label" color="green" numberOfLines={1}>
          {filter.summary}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        size={16}
        color="green"
        label={t('reservations.filters.remove', { filter: filter.summary })}
        onPress={filter.clearValue}
        style={styles.removeButton}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.xs },
  rowContent: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  chip: { flexDirection: 'row' },
  pill: {
    position: 'absolute',
    top: spacing.xs,
    right: 0,
    bottom: spacing.xs,
    left: 0,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.tints.green.background,
  },
  editButton: {
    minHeight: sizes.touchTarget,
    maxWidth: 240,
    paddingLeft: 15,
    justifyContent: 'center',
  },
  removeButton: { marginLeft: -spacing.sm },
}));
