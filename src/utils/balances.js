import { i18n } from '../i18n';
import { formatMoney } from './numberFormats';

const COLORS_BY_STATE = {
  due: 'warning',
  refundDue: 'blue',
  paid: 'green',
  nothingDue: 'textSecondary',
  unknown: 'textSecondary',
};

function getStateName({ balance, billAmount, paymentsUnknown }) {
  if (paymentsUnknown) return 'unknown';
  if (balance > 0) return 'due';
  if (balance < 0) return 'refundDue';
  return Number(billAmount) === 0 ? 'nothingDue' : 'paid';
}

/** Returns how to show a reservation's balance. `amount` is its formatted absolute value. */
export function getBalanceState(reservation) {
  const name = getStateName(reservation);
  const amount = formatMoney(Math.abs(reservation.balance), reservation.currency);
  return {
    name,
    amount,
    color: COLORS_BY_STATE[name],
    text: i18n.t(`bill.states.${name}`, { amount }),
  };
}
