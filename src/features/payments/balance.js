import { i18n } from '../../i18n';
import { formatMoney } from '../../utils/numberFormats';

/** Returns the `{ kind, amount }` that brings `balance` to zero, or null if it is zero. */
export function getSettlement(balance) {
  if (Number(balance) === 0) return null;
  return balance.startsWith('-')
    ? { kind: 'refund', amount: balance.slice(1) }
    : { kind: 'payment', amount: balance };
}

export function describeBalance(balance, currency) {
  const settlement = getSettlement(balance);
  if (!settlement) return i18n.t('payments.paidInFull');
  const amount = formatMoney(settlement.amount, currency);
  return i18n.t('payments.balance', { context: settlement.kind, amount });
}
