import { StyleSheet } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function StatusPill({ label, tint, icon }) {
  const backgroundColor = useTheme().colors.tints[tint].background;
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={tint} />}
      <Text variant="captionStrong" color={tint} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
