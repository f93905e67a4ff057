import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  ChipField,
  DateField,
  SegmentedControl,
  TextField,
} from '../../../components';
import { useToday } from '../../../session/useToday';
import { listMethodOptions } from '../paymentMethods';

const PAYMENT_KINDS = ['payment', 'refund'];

/** The fields of `createPaymentSchema`. `children` follow the amount. */
export function PaymentFields({ form, currency, channelKind, children }) {
  const { control } = form;
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            label={t('payments.kind')}
            options={PAYMENT_KINDS.map((value) => ({
              value,
              label: t(`payments.kinds.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <AmountField
        control={control}
        name="amount"
        label={t('payments.amount')}
        currency={currency}
      />
      {children}
      <ChipField
        control={control}
        name="method"
        label={t('payments.method')}
        options={listMethodOptions(channelKind, form.formState.defaultValues.method)}
      />
      <DateField
        control={control}
        name="date"
        label={t('payments.date')}
        today={today}
        maxDate={today}
      />
      <TextField
        control={control}
        name="note"
        label={t('payments.note')}
        placeholder={t('payments.optional')}
      />
    </>
  );
}
