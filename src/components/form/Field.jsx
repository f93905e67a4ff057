import { StyleSheet, View } from 'react-native';

import { Row } from '../Layout';
import { Text } from '../Text';

/** The label, hint and error around an input. `error` is a react-hook-form field error. */
export function Field({ label, action, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label && (
        <Row isSpread>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          {action}
        </Row>
      )}
      {children}
      {error && (
        <Text role="alert" aria-live="polite" variant="secondary" color="danger">
          {error.message}
        </Text>
      )}
      {hint && !error && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
