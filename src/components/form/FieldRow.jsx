import { Children } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../Layout';

/** Puts fields side by side in columns of equal width. */
export function FieldRow({ children }) {
  return (
    <Row gap="md" style={styles.row}>
      {Children.map(children, (field) => (
        <Column isFlexible>{field}</Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
