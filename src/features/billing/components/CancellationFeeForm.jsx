import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, Button, Field, Notice, RadioCards, SheetFooter } from '../../../components';
import { useToday } from '../../../session/useToday';
import { negateAmount, parseAmountText, sumAmounts } from '../../../utils/amounts';
import { formatMoney } from '../../../utils/numberFormats';
import { CLOSING_PAYMENT_VALUES, confirmClosingPayments } from '../closingPayments';
import { ClosingPaymentFields } from './ClosingPaymentFields';
import { useAmountChange } from '../hooks/useAmountChange';

/** Returns the fee as a decimal string, or null if it is not chosen or not valid. */
function getFeeAmount({ feeChoice, feeText }, { paidAmount, currency }) {
  return (
    { keep: paidAmount, none: '0', other: parseAmountText(feeText, currency) }[feeChoice] ?? null
  );
}

/**
 * Asks what happens to the money of a cancellation or a no-show. `children` precede the button.
 * `onSubmit` gets the request's `feeAmount`, `payment` and `expectedBalance`.
 */
export function CancellationFeeForm({ reservation, submitLabel, isPending, onSubmit, children }) {
  const { t } = useTranslation();
  const today = useToday();
  const { paidAmount, currency } = reservation;
  const isPaid = paidAmount > 0;
  const form = useForm({
    defaultValues: { feeChoice: null, feeText: '', ...CLOSING_PAYMENT_VALUES },
  });
  const { control } = form;
  const {
    field: { ref: choiceRef, ...choiceField },
    fieldState,
  } = useController({ control, name: 'feeChoice' });
  const feeChoice = choiceField.value ?? (isPaid ? null : 'none');
  const feeText = useWatch({ control, name: 'feeText' });
  const feeAmount = getFeeAmount({ feeChoice, feeText }, reservation);
  const balance = feeAmount && sumAmounts([feeAmount, negateAmount(paidAmount)]);
  const textOptions = {
    context: isPaid ? 'paid' : undefined,
    amount: formatMoney(paidAmount, currency),
  };
  const options = (isPaid ? ['keep', 'other', 'none'] : ['none', 'other']).map((value) => ({
    value,
    label: t(`bill.fee.choices.${value}`, textOptions),
    description: t(`bill.fee.descriptions.${value}`, textOptions),
  }));
  const question = t('bill.fee.question', textOptions);
  const isPaidAmountChanged = useAmountChange(reservation, paidAmount, () => chooseFee(null));

  function chooseFee(value) {
    choiceField.onChange(value);
    form.setValue('method', null);
    form.clearErrors();
  }

  async function submitForm() {
    if (feeChoice === null) {
      form.setError(
        'feeChoice',
        { message: t('fieldErrors.choiceRequired') },
        { shouldFocus: true },
      );
    } else if (feeAmount === null) {
      form.setError('feeText', { message: t('fieldErrors.invalidAmount') }, { shouldFocus: true });
    } else {
      const fields = await confirmClosingPayments(form, { balance, currency }, today);
      if (fields)
        onSubmit({ feeAmount, payment: fields.payment, expectedBalance: fields.expectedBalance });
    }
  }

  return (
    <>
      {isPaidAmountChanged && <Notice tint="amber" message={t('bill.changes.amount')} />}
      <Field ref={choiceRef} label={question} error={fieldState.error}>
        <RadioCards label={question} options={options} value={feeChoice} onChange={chooseFee} />
      </Field>
      {feeChoice === 'other' && (
        <AmountField
          control={control}
          name="feeText"
          label={t('bill.fee.amount')}
          currency={currency}
        />
      )}
      {balance !== null && (
        <ClosingPaymentFields
          form={form}
          balance={balance}
          currency={currency}
          channelKind={reservation.channelKind}
        />
      )}
      {children}
      <SheetFooter>
        <Button
          label={submitLabel}
          variant="danger"
          requiresConnection
          isLoading={isPending}
          onPress={submitForm}
        />
      </SheetFooter>
    </>
  );
}
