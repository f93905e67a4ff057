import { StyleSheet } from 'react-native';

import { Column, IconTile, Row, Text } from '../../../components';
import { spacing } from '../../../theme';

export function SetupIntroduction({ icon, title, message }) {
  return (
    <Row gap="md" style={styles.introduction}>
      <IconTile icon={icon} size={52} />
      <Column isFlexible>
        <Text role="heading" variant="header">
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ introduction: { paddingVertical: spacing.xs } });
