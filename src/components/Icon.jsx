import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { useForegroundColor } from '../theme';

/** A decorative icon. `color` is a colour token or a tint name. */
export function Icon({ name, size = 20, color = 'textSecondary', style }) {
  const iconColor = useForegroundColor(color);
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={iconColor} style={style} />
  );
}
