import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AccessoryRow, ChecklistRow, Notice, TextButton } from '../../../components';
import { getBalanceState } from '../../../utils/balances';
import { getBalancingPayment } from '../paymentForm';
import { BalanceSummary } from './BalanceSummary';

const MIN_BALANCE_WIDTH = 190;

/** The balance on a reservation's detail, with the way to its bill. */
export function BalanceRow({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <AccessoryRow
        minTextWidth={MIN_BALANCE_WIDTH}
        accessory={
          <TextButton
            icon="receipt-text-outline"
            label={t('bill.open')}
            onPress={() => navigation.navigate('Bill', { reservationId: reservation.id })}
          />
        }
      >
        <BalanceSummary reservation={reservation} />
      </AccessoryRow>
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
