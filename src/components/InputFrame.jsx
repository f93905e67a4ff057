import { View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../theme';
import { Touchable } from './Touchable';

/** The border that all inputs share. `onPress` makes it a button. */
export function InputFrame({ isFocused, hasError, hasWarning, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.frame,
        hasWarning && styles.warning,
        isFocused && styles.focused,
        hasError && styles.invalid,
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    minHeight: sizes.input,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  warning: {
    borderColor: colors.tints.amber.foreground,
    backgroundColor: colors.tints.amber.background,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  disabled: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
}));
