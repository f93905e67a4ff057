import { createStyles, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, isSelected = false, leading, leadingIcon, trailingIcon, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'green' : 'textSecondary';
  return (
    <Touchable aria-label={label} style={styles.touchTarget} {...props}>
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tints.green.background },
}));
