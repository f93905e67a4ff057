import { StyleSheet } from 'react-native';

import { Column, IconTile, Row, StepHeading } from '../../../components';
import { spacing } from '../../../theme';

export function SetupStepHeading({ icon, title, message }) {
  return (
    <Row gap="md" style={styles.heading}>
      <IconTile icon={icon} size={52} />
      <Column isFlexible>
        <StepHeading title={title} message={message} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.xs } });
