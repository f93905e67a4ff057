import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsOffline } from '../stores/connectionStore';
import { radii, sizes, spacing, useForegroundColor, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getVariantColors(colors) {
  return {
    primary: { backgroundColor: colors.primary, foreground: 'onPrimary' },
    tinted: { backgroundColor: colors.tints.green.background, foreground: 'green' },
    neutral: { backgroundColor: colors.surfaceMuted, foreground: 'text' },
    danger: { backgroundColor: colors.danger, foreground: 'onDanger' },
    dangerTinted: { backgroundColor: colors.tints.red.background, foreground: 'red' },
    disabled: { backgroundColor: colors.tints.grey.background, foreground: 'textSecondary' },
  };
}

/** A full-size button. With `requiresConnection`, it is disabled while offline. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  requiresConnection = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const isDisabled = disabled || (requiresConnection && isOffline);
  const { backgroundColor, foreground } =
    getVariantColors(colors)[isDisabled ? 'disabled' : variant];
  const spinnerColor = useForegroundColor(foreground);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, { backgroundColor }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <Text variant="title" color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
