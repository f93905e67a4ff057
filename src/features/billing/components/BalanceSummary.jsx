import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text } from '../../../components';
import { getBalanceState } from '../../../utils/balances';
import { formatMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';

/** What is due on a ReservationDetail, above how much of its bill is paid. */
export function BalanceSummary({ reservation }) {
  const { t } = useTranslation();
  const { billAmount, paidAmount, channelAmount, channelName, currency } = reservation;
  const state = getBalanceState(reservation);
  const total = formatMoney(billAmount, currency);
  const details = [];
  if (state.name === 'unknown' || (Number(paidAmount) === 0 && channelAmount > 0)) {
    details.push(t('bill.totalAmount', { total }));
  } else if (state.name !== 'nothingDue') {
    details.push(t('bill.paidOfTotal', { paidAmount: formatMoney(paidAmount, currency), total }));
  }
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
