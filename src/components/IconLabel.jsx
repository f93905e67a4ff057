import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A small icon followed by a short text. */
export function IconLabel({ icon, text, color = 'textSecondary' }) {
  return (
    <Row gap="xs" style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="secondary" color={color} numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1 } });
