// The payments that a check-out, a cancellation or a no-show records for the balance that it leaves.

import { getSignedAmount } from './billTexts';
import { getBalancingPayment } from './paymentForm';
import { confirmAction } from '../../components';
import { playErrorHaptic } from '../../device/haptics';
import { i18n } from '../../i18n';
import { negateAmount, parseAmountText, sumAmounts } from '../../utils/amounts';
import { getBalanceState } from '../../utils/balances';

export const SPLIT_METHODS = ['cash', 'card', 'transfer'];

/** `method` is a payment method, "split" or "later". */
export const CLOSING_PAYMENT_VALUES = {
  method: null,
  splitAmounts: Object.fromEntries(SPLIT_METHODS.map((method) => [method, ''])),
};

/** Returns `{ method, amount }` for each filled field. `amount` is null if its text is invalid. */
export function parseSplitAmounts(splitAmounts, currency) {
  return Object.entries(splitAmounts)
    .filter(([, text]) => text.trim() !== '')
    .map(([method, text]) => ({ method, amount: parseAmountText(text, currency) }));
}

/** Returns the balance after `payments`, each `{ kind, amount }`. */
export function subtractPayments(balance, payments) {
  return sumAmounts([balance, ...payments.map(getSignedAmount).map(negateAmount)]);
}

/** Returns the chosen payments for `balance`, or null after setting an error in `form`. */
function readPayments(form, balance, currency) {
  const balancingPayment = getBalancingPayment(balance);
  const { method, splitAmounts } = form.getValues();
  if (!balancingPayment || method === 'later') return [];
  if (method === null) {
    const message = i18n.t('payments.closing.choiceRequired');
    form.setError('method', { message }, { shouldFocus: true });
    return null;
  }
  if (method !== 'split') return [{ ...balancingPayment, method }];

  const parts = parseSplitAmounts(splitAmounts, currency);
  const invalidPart = parts.find(({ amount }) => amount === null);
  if (invalidPart) {
    const message = i18n.t('fieldErrors.invalidAmount');
    form.setError(`splitAmounts.${invalidPart.method}`, { message }, { shouldFocus: true });
    return null;
  }
  return parts.filter(({ amount }) => amount > 0).map((part) => ({ ...balancingPayment, ...part }));
}

/** Resolves to the payment fields of the request, or to null if the user still has to decide. */
export async function confirmClosingPayments(form, { balance, currency }, today) {
  form.clearErrors();
  const payments = readPayments(form, balance, currency);
  if (!payments) {
    playErrorHaptic();
    return null;
  }
  const expectedBalance = subtractPayments(balance, payments);
  const isUnbalanced = form.getValues('method') === 'split' && Number(expectedBalance) !== 0;
  if (isUnbalanced && !(await confirmRemainder(expectedBalance, currency))) return null;
  const [payment, ...additionalPayments] = payments.map((fields) => ({ ...fields, date: today }));
  return { payment, additionalPayments, expectedBalance };
}

function confirmRemainder(balance, currency) {
  return confirmAction({
    icon: 'cash-clock',
    title: i18n.t('payments.closing.remainderTitle', {
      balance: getBalanceState({ balance, currency }).text,
    }),
    message: i18n.t('payments.closing.laterHint'),
    confirmLabel: i18n.t('payments.closing.remainderConfirm'),
  });
}
