import { playSelectionHaptic } from '../device/haptics';
import { createStyles, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { ListRow } from './ListRow';

/** Picks one of a few `options` that each need an explanation: `{ value, label, description }`. */
export function RadioCards({ label, options, value, onChange }) {
  const styles = useStyles();

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            title={option.label}
            subtitle={option.description}
            trailing={
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                size={22}
                color={isSelected ? 'primary' : 'textMuted'}
              />
            }
            onPress={() => selectOption(option)}
            style={[styles.card, isSelected && styles.selected]}
          />
        );
      })}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySubtle },
}));
