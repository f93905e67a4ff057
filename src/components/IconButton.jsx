import { StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is read by screen readers. */
export function IconButton({ icon, label, color, size = 24, disabled, style, children, ...props }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
