import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '../../../components';
import { negateAmount } from '../../../utils/amounts';
import { getBalanceState } from '../../../utils/balances';
import { describeBillLine, describePayment, getSignedAmount } from '../billTexts';
import { BillRow } from './BillRow';

/** The lines, total, payments and balance of a ReservationDetail. Both handlers are optional. */
export function BillLines({ reservation, onLinePress, onPaymentPress }) {
  const { t } = useTranslation();
  const { billLines, billAmount, channelAmount, channelName, payments, currency } = reservation;
  const isEditable = ({ kind }) => ['discount', 'extra', 'fee'].includes(kind);
  const hasCredits = payments.length > 0 || channelAmount > 0;
  const state = getBalanceState(reservation);

  return (
    <View>
      {billLines.map((line, index) => (
        <BillRow
          key={line.chargeId ?? index}
          {...describeBillLine(line, reservation)}
          amount={line.amount}
          currency={currency}
          onPress={onLinePress && isEditable(line) ? () => onLinePress(line) : undefined}
        />
      ))}
      {billLines.length > 0 && <Divider />}
      <BillRow title={t('bill.total')} amount={billAmount} currency={currency} isTotal />
      {hasCredits && <Divider />}
      {channelAmount > 0 && (
        <BillRow
          title={t('bill.paidToChannel', { channelName })}
          amount={negateAmount(channelAmount)}
          currency={currency}
        />
      )}
      {payments.map((payment) => (
        <BillRow
          key={payment.id}
          {...describePayment(payment)}
          amount={negateAmount(getSignedAmount(payment))}
          currency={currency}
          onPress={onPaymentPress && (() => onPaymentPress(payment))}
        />
      ))}
      {hasCredits && (
        <>
          <Divider />
          <BillRow
            title={t('bill.balance', { context: state.name })}
            amount={Math.abs(reservation.balance)}
            currency={currency}
            color={state.color}
            isTotal
          />
        </>
      )}
    </View>
  );
}
