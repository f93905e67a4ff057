import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Column, Field, Icon, Row, Text } from '../../../components';
import { radii, spacing, useTheme } from '../../../theme';
import { formatMoney } from '../../../utils/numberFormats';
import { describeBalance, getSettlement } from '../balance';
import { PAYMENT_METHODS } from '../paymentMethods';

/** The balance at check-out, and the method that settles it. A null `method` records nothing. */
export function SettlementFields({
  balance,
  totalPrice,
  taxAmount,
  paidAmount,
  currency,
  method,
  onMethodChange,
}) {
  const { t } = useTranslation();
  const settlement = getSettlement(balance);
  const tint = settlement ? 'amber' : 'green';
  const backgroundColor = useTheme().colors.tints[tint].background;
  const methodLabel = t('payments.settleWith', { context: settlement?.kind });

  return (
    <>
      <Row accessible aria-live="polite" gap="md" style={[styles.balance, { backgroundColor }]}>
        <Icon name={settlement ? 'cash-clock' : 'check-circle-outline'} size={28} color={tint} />
        <Column isFlexible>
          <Text variant="header" color={tint}>
            {describeBalance(balance, currency)}
          </Text>
          <Text variant="secondary" color={tint}>
            {t('payments.paidOfTotal', {
              context: taxAmount && 'withTax',
              taxAmount: taxAmount && formatMoney(taxAmount, currency),
              paidAmount: formatMoney(paidAmount, currency),
              totalPrice: formatMoney(totalPrice, currency),
            })}
          </Text>
        </Column>
      </Row>
      {settlement && (
        <Field label={methodLabel}>
          <Row role="radiogroup" aria-label={methodLabel} isWrapping>
            {[...PAYMENT_METHODS, null].map((option) => (
              <Chip
                key={String(option)}
                role="radio"
                aria-checked={option === method}
                isSelected={option === method}
                label={option ? t(`payments.methods.${option}`) : t('payments.settleLater')}
                onPress={() => onMethodChange(option)}
              />
            ))}
          </Row>
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({ balance: { padding: spacing.md, borderRadius: radii.control } });
