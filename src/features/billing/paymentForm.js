import { z } from 'zod';

import { PAYMENT_METHODS } from './paymentMethods';
import { i18n } from '../../i18n';
import { formatAmountText, multiplyAmount, negateAmount } from '../../utils/amounts';
import { formatExactPercentage } from '../../utils/numberFormats';
import {
  choiceSchema,
  createAmountSchema,
  createRequiredTextSchema,
  createTextSchema,
  translateFieldError,
} from '../../utils/validation';

const MAX_NOTE_LENGTH = 200;
const DEPOSIT_PERCENTAGES = [30, 50];

export const addressLineSchema = createTextSchema(70);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const reasonSchema = createRequiredTextSchema(MAX_NOTE_LENGTH);

export function createPositiveAmountSchema(currency) {
  return createAmountSchema(currency).refine(
    (amount) => amount > 0,
    translateFieldError('amountNotPositive'),
  );
}

export function createPaymentSchema(currency) {
  return z.object({
    kind: choiceSchema,
    amount: createPositiveAmountSchema(currency),
    date: choiceSchema,
    method: choiceSchema,
    note: noteSchema,
    reason: noteSchema.optional(),
  });
}

/** Returns the `{ kind, amount }` that brings `balance` to zero, or null if it is zero. */
export function getBalancingPayment(balance) {
  if (Number(balance) === 0) return null;
  return balance < 0
    ? { kind: 'refund', amount: negateAmount(balance) }
    : { kind: 'payment', amount: balance };
}

/** Proposes to settle the balance today, by the method that was used last. */
export function getNewPaymentValues({ balance, payments }, today) {
  const { kind, amount } = getBalancingPayment(balance) ?? { kind: 'payment', amount: '' };
  return {
    kind,
    amount: formatAmountText(amount),
    date: today,
    method: payments.at(-1)?.method ?? PAYMENT_METHODS[0],
    note: '',
  };
}

export function getCorrectionValues({ kind, amount, date, method, note }) {
  return { kind, amount: formatAmountText(amount), date, method, note, reason: '' };
}

/** Returns `{ label, amount }` for each usual deposit, while nothing is paid before the arrival. */
export function listDepositOptions(reservation) {
  const { status, payments, balance, totalPrice, nightPrices, requestedDeposit } = reservation;
  if (!['tentative', 'confirmed'].includes(status) || payments.length > 0) return [];
  const options = DEPOSIT_PERCENTAGES.map((percentage) => ({
    label: formatExactPercentage(percentage),
    amount: multiplyAmount(totalPrice, percentage / 100),
  }));
  options.unshift({ label: i18n.t('reservations.option.requested'), amount: requestedDeposit });
  options.push({ label: i18n.t('payments.firstNight'), amount: nightPrices[0] });
  return options.filter(({ amount }) => amount > 0 && Number(amount) < balance);
}
