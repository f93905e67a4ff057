import { StyleSheet } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function StatusPill({ label, tint, icon, isCompact }) {
  const backgroundColor = useTheme().colors.tints[tint].background;
  return (
    <Row gap="xs" style={[styles.pill, isCompact && styles.compact, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={tint} />}
      <Text variant="captionStrong" color={tint} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
  compact: { paddingHorizontal: spacing.sm, paddingVertical: 1 },
});
