import { useContext, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../Layout';
import { Text } from '../Text';
import { ScrollToFieldContext } from './ScrollToFieldContext';

/**
 * The label, hint and error around an input. `error` is a react-hook-form field error. An input
 * that cannot take the focus passes its `field.ref`, so that the form scrolls to its error.
 */
export function Field({ ref, label, action, hint, warning, error, style, children }) {
  const viewRef = useRef(null);
  const scrollToField = useContext(ScrollToFieldContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollToField?.(viewRef.current) }));

  return (
    <View ref={viewRef} style={[styles.field, style]}>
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
      {warning && !error && (
        <Text variant="secondary" color="amber">
          {warning}
        </Text>
      )}
      {hint && !error && !warning && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
