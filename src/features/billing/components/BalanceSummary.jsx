import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text } from '../../../components';
import { getBalanceState } from '../../../utils/balances';
import { formatMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';

function describePaidAmount(t, { billAmount, paidAmount, channelAmount, currency }, stateName) {
  const amounts = {
    paidAmount: formatMoney(paidAmount, currency),
    total: formatMoney(billAmount, currency),
  };
  const isUnpaid = Number(paidAmount) === 0;
  if (stateName === 'nothingDue') return null;
  if (stateName === 'unknown' || (isUnpaid && channelAmount > 0))
    return t('bill.totalAmount', amounts);
  if (isUnpaid) return t('bill.nothingPaid');
  return t(stateName === 'refundDue' ? 'bill.paidAboveTotal' : 'bill.paidOfTotal', amounts);
}

/** What is due on a ReservationDetail, above how much of its bill is paid. */
export function BalanceSummary({ reservation }) {
  const { t } = useTranslation();
  const { channelAmount, channelName, currency } = reservation;
  const state = getBalanceState(reservation);

  const details = [describePaidAmount(t, reservation, state.name)].filter(Boolean);
  if (channelAmount > 0) {
    details.push(
      t('bill.channelShare', { amount: formatMoney(channelAmount, currency), channelName }),
    );
  }

  return (
    <Column accessible>
      <Row gap="xs">
        {state.name === 'paid' && <Icon name="check" size={22} color={state.color} />}
        <Text variant={state.name === 'unknown' ? 'title' : 'figure'} color={state.color} isTabular>
          {state.text}
        </Text>
      </Row>
      {details.length > 0 && (
        <Text variant="secondary" color="textSecondary">
          {joinDetails(...details)}
        </Text>
      )}
    </Column>
  );
}
