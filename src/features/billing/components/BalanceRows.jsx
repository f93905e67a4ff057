import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChecklistRow, Notice, Row, TextButton } from '../../../components';
import { getBalanceState } from '../../../utils/balances';
import { getBalancingPayment } from '../paymentForm';
import { BalanceSummary } from './BalanceSummary';

/** The balance on a reservation's detail, with the way to its bill. */
export function BalanceRow({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Row isSpread isWrapping>
        <BalanceSummary reservation={reservation} />
        <TextButton
          icon="receipt-text-outline"
          label={t('bill.open')}
          onPress={() => navigation.navigate('Bill', { reservationId: reservation.id })}
        />
      </Row>
      <EstimatedPriceNotice reservation={reservation} />
    </>
  );
}

/** The payment's item of the detail's checklist. */
export function PaymentStep({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: reservationId, balance, billAmount } = reservation;
  const stateName = getBalanceState(reservation).name;
  const progress = billAmount > 0 ? 1 - balance / billAmount : 1;
  return (
    <ChecklistRow
      progress={stateName === 'refundDue' ? 0 : progress}
      title={t(`bill.steps.${stateName === 'due' && progress > 0 ? 'partlyPaid' : stateName}`)}
      accessory={
        <TextButton
          label={t('payments.record', { context: getBalancingPayment(balance)?.kind })}
          isInline
          requiresConnection
          onPress={() => navigation.navigate('PaymentForm', { reservationId })}
        />
      }
    />
  );
}

export function EstimatedPriceNotice({ reservation }) {
  const { t } = useTranslation();
  if (!reservation.priceEstimated || reservation.isCancelled) return null;
  return (
    <Notice
      tint="blue"
      icon="approximately-equal"
      title={t('payments.estimated')}
      message={t('payments.estimatedHint')}
    />
  );
}
