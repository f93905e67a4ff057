import { StyleSheet } from 'react-native';

import { Icon, ListRow, Row, Text } from '../../../components';
import { sizes } from '../../../theme';
import { formatMoney } from '../../../utils/numberFormats';

const MIN_TEXT_WIDTH = 120;
const MIN_TOTAL_TEXT_WIDTH = 88;

/**
 * A line with an amount. A negative `amount`, which lowers the balance, is green. A line with
 * `onPress` and no `trailing` is marked as editable.
 */
export function BillRow({ amount, currency, color, isTotal, isVoided, ...props }) {
  const defaultColor = amount < 0 ? 'green' : 'text';
  const amountText = (
    <Text
      variant={isTotal ? 'section' : 'body'}
      color={isVoided ? 'textMuted' : (color ?? defaultColor)}
      isTabular
      style={[styles.amount, isVoided && styles.voidedAmount]}
    >
      {formatMoney(amount, currency)}
    </Text>
  );
  const accessory = (
    <Row gap="sm" style={styles.accessory}>
      {props.onPress && !props.trailing && (
        <Icon name="pencil-outline" size={15} color="textMuted" />
      )}
      {amountText}
    </Row>
  );
  return (
    <ListRow
      accessible
      titleColor={isVoided ? 'textSecondary' : color}
      accessory={accessory}
      minTextWidth={isTotal ? MIN_TOTAL_TEXT_WIDTH : MIN_TEXT_WIDTH}
      style={styles.row}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: 6 },
  // Keeps a long amount in the right-hand column when it wraps below the title.
  accessory: { marginLeft: 'auto' },
  amount: { flexShrink: 0 },
  voidedAmount: { textDecorationLine: 'line-through' },
});
