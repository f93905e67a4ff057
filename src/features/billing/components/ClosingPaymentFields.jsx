import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, ChipField, FieldRow, Text } from '../../../components';
import { getBalanceState } from '../../../utils/balances';
import { formatMoney } from '../../../utils/numberFormats';
import { parseSplitAmounts, SPLIT_METHODS, subtractPayments } from '../closingPayments';
import { getBalancingPayment } from '../paymentForm';
import { listMethodOptions } from '../paymentMethods';

/** Asks how `balance` is paid or refunded. `form` has the fields of CLOSING_PAYMENT_VALUES. */
export function ClosingPaymentFields({ form, balance, currency, channelKind, canSplit = false }) {
  const { t } = useTranslation();
  const { control, clearErrors } = form;
  const method = useWatch({ control, name: 'method' });
  useEffect(() => clearErrors('method'), [clearErrors, method]);
  const balancingPayment = getBalancingPayment(balance);
  if (!balancingPayment) return null;

  const { kind, amount } = balancingPayment;
  const options = listMethodOptions(channelKind);
  if (canSplit) options.push({ value: 'split', label: t('payments.closing.split') });
  options.push({ value: 'later', label: t('payments.closing.later', { context: kind }) });
  return (
    <>
      <ChipField
        control={control}
        name="method"
        label={t('payments.closing.question', {
          context: kind,
          amount: formatMoney(amount, currency),
        })}
        hint={method === 'later' ? t('payments.closing.laterHint') : undefined}
        options={options}
      />
      {method === 'split' && (
        <SplitFields control={control} kind={kind} balance={balance} currency={currency} />
      )}
    </>
  );
}

function SplitFields({ control, kind, balance, currency }) {
  const { t } = useTranslation();
  const parts = parseSplitAmounts(useWatch({ control, name: 'splitAmounts' }), currency);
  const payments = parts.map(({ amount }) => ({ kind, amount: amount ?? '0' }));
  const state = getBalanceState({ balance: subtractPayments(balance, payments), currency });
  return (
    <>
      <FieldRow>
        {SPLIT_METHODS.map((method) => (
          <AmountField
            key={method}
            control={control}
            name={`splitAmounts.${method}`}
            label={t(`payments.methods.${method}`)}
            currency={currency}
          />
        ))}
      </FieldRow>
      <Text aria-live="polite" variant="label" color={state.color}>
        {t('payments.closing.remainder', { context: state.name, amount: state.amount })}
      </Text>
    </>
  );
}
