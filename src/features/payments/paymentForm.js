import { z } from 'zod';

import { getSettlement } from './balance';
import { PAYMENT_METHODS } from './paymentMethods';
import { formatAmountText } from '../../utils/amounts';
import { choiceSchema, createAmountSchema, translateFieldError } from '../../utils/validation';

export function createPaymentSchema(currency) {
  return z.object({
    kind: choiceSchema,
    amount: createAmountSchema(currency).refine(
      (amount) => Number(amount) > 0,
      translateFieldError('amountNotPositive'),
    ),
    date: choiceSchema,
    method: choiceSchema,
  });
}

/** Proposes to settle the balance today, by the method that was used last. */
export function getNewPaymentValues({ balance, payments }, today) {
  const { kind, amount } = getSettlement(balance) ?? { kind: 'payment', amount: '' };
  return {
    kind,
    amount: formatAmountText(amount),
    date: today,
    method: payments.at(-1)?.method ?? PAYMENT_METHODS[0],
  };
}
