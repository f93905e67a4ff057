import { StyleSheet } from 'react-native';

import { Column, Icon, Row, StatusPill } from '../../../components';

/** The current choice at the end of a row that opens a sheet. */
export function ChoiceLabel({ label, tint }) {
  return (
    <Row gap="xs" style={styles.row}>
      <Column style={styles.pill}>
        <StatusPill label={label} tint={tint} />
      </Column>
      <Icon name="menu-down" color="textMuted" />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { maxWidth: '100%' }, pill: { flexShrink: 1 } });
