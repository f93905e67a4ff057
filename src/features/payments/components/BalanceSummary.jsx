import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ProgressBar, Row, SectionHeader, Text } from '../../../components';
import { formatMoney } from '../../../utils/numberFormats';
import { describeBalance } from '../balance';

/** The total price, how much of it is paid, and what is still due. */
export function BalanceSummary({ reservation }) {
  const { t } = useTranslation();
  const { totalPrice, touristTax, currency } = reservation;
  const total = touristTax?.totalWithTax ?? totalPrice;
  const isCharged = reservation.isSold;

  return (
    <Column gap="sm">
      <SectionHeader
        title={t('payments.total')}
        action={
          <Text
            variant="figure"
            color={isCharged ? 'text' : 'textMuted'}
            style={!isCharged && styles.uncharged}
          >
            {formatMoney(total, currency)}
          </Text>
        }
      />
      {touristTax && (
        <Text variant="secondary" color="textSecondary">
          {t('touristTax.includedInTotal', {
            price: formatMoney(totalPrice, currency),
            amount: formatMoney(touristTax.amount, currency),
          })}
        </Text>
      )}
      {reservation.paymentsUnknown ? (
        <Text variant="secondary" color="textSecondary">
          {t('payments.unknown')}
        </Text>
      ) : (
        <PaymentProgress reservation={reservation} total={total} />
      )}
    </Column>
  );
}

function PaymentProgress({ reservation, total }) {
  const { t } = useTranslation();
  const { paidAmount, balance, currency } = reservation;
  const isCharged = reservation.isSold;
  const isSettled = !isCharged || Number(balance) === 0;
  return (
    <>
      {isCharged && <ProgressBar fraction={balance > 0 ? paidAmount / total : 1} />}
      <Row isSpread isWrapping>
        <Text variant="secondary" color="textSecondary">
          {t('payments.paidAmount', { amount: formatMoney(paidAmount, currency) })}
        </Text>
        <Text variant="label" color={isSettled ? 'green' : 'amber'}>
          {isCharged ? describeBalance(balance, currency) : t('payments.nothingDue')}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ uncharged: { textDecorationLine: 'line-through' } });
