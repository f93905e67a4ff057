import { Children } from 'react';
import { StyleSheet } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { spacing } from '../../theme';
import { Column, Row } from '../Layout';

// The width that a date or a document number needs.
const MIN_FIELD_WIDTH = 116;

/** Puts fields side by side in equal columns, or one above the other when the text is too large. */
export function FieldRow({ children }) {
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <Row gap="md" isWrapping style={styles.row}>
      {Children.map(children, (field) => (
        <Column style={[styles.field, { flexBasis }]}>{field}</Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', rowGap: spacing.md },
  field: { flexGrow: 1 },
});
