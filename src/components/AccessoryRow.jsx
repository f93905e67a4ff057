import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { useFontScale } from '../hooks/useFontScale';

const DEFAULT_MIN_TEXT_WIDTH = 104;

/**
 * Puts `accessory`, such as a pill or an amount, beside the texts in `children`. It moves below
 * them if they would get less than `minTextWidth`, which grows with the font scale.
 */
export function AccessoryRow({
  accessory,
  minTextWidth = DEFAULT_MIN_TEXT_WIDTH,
  style,
  children,
  ...props
}) {
  const flexBasis = minTextWidth * useFontScale();
  return (
    <Row gap="md" isWrapping style={[styles.row, style]} {...props}>
      <Column style={[styles.texts, { flexBasis }]}>{children}</Column>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 2 },
  // With `flexShrink`, Yoga would ignore the `flexBasis` of the only flexible child and never wrap.
  texts: { flexGrow: 1, maxWidth: '100%' },
});
