import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOffline } from '../stores/connectionStore';
import { radii, sizes, spacing, useForegroundColor, useTheme } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The write that a list's row offers. `isPrimary` marks the row to act on next. */
export function RowButton({ label, icon, isPrimary, isLoading, disabled, ...props }) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const tint = isOffline ? 'grey' : 'green';
  const isFilled = isPrimary && !isOffline;
  const foreground = isFilled ? 'onPrimary' : tint;
  const backgroundColor = isFilled ? colors.primary : colors.tints[tint].background;
  const spinnerColor = useForegroundColor(foreground);

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isOffline || isLoading || disabled}
      style={styles.touchTarget}
      {...props}
    >
      <View style={[styles.button, { backgroundColor }]}>
        <Row gap="xs" style={isLoading && styles.hidden}>
          {icon && <Icon name={icon} size={17} color={foreground} />}
          <Text variant="title" color={foreground} style={styles.label}>
            {label}
          </Text>
        </Row>
        {isLoading && (
          <ActivityIndicator aria-hidden color={spinnerColor} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  button: { paddingHorizontal: spacing.md + 2, paddingVertical: 9, borderRadius: radii.control },
  label: { fontSize: 14 },
  hidden: { opacity: 0 },
});
