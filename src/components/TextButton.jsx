import { StyleSheet } from 'react-native';

import { useIsOffline } from '../stores/connectionStore';
import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A borderless button. With `isInline`, its touch target does not add height to its row. */
export function TextButton({
  label,
  icon,
  color = 'primary',
  isInline = false,
  disabled = false,
  requiresConnection = false,
  style,
  ...props
}) {
  const isOffline = useIsOffline();
  const isDisabled = disabled || (requiresConnection && isOffline);
  const foreground = isDisabled ? 'textMuted' : color;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, isInline && styles.inline, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="title" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  inline: { marginVertical: -spacing.md },
  label: { fontSize: 14 },
});
