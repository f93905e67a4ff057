import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  Card,
  ChipField,
  DateField,
  ReservationFormScreen,
  SaveForm,
  SegmentedControl,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildPaymentCreation } from '../../../queries/payments';
import { useReservationQuery } from '../../../queries/reservations';
import { useToday } from '../../../session/useToday';
import { BalanceSummary } from '../components/BalanceSummary';
import { createPaymentSchema, getNewPaymentValues } from '../paymentForm';
import { PAYMENT_METHODS } from '../paymentMethods';

const PAYMENT_KINDS = ['payment', 'refund'];

export function PaymentFormScreen({ route }) {
  const { t } = useTranslation();
  const reservationQuery = useReservationQuery(route.params.reservationId);
  return (
    <ReservationFormScreen title={t('payments.formTitle')} reservationQuery={reservationQuery}>
      {(reservation) => <PaymentForm reservation={reservation} />}
    </ReservationFormScreen>
  );
}

function PaymentForm({ reservation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { id: reservationId, currency } = reservation;
  const mutationForm = useMutationForm({
    schema: createPaymentSchema(currency),
    defaultValues: getNewPaymentValues(reservation, today),
    ...buildPaymentCreation(reservationId),
  });
  const { control } = mutationForm.form;
  const successMessage = t('payments.saved', { context: mutationForm.mutation.data?.kind });

  return (
    <SaveForm {...mutationForm} successMessage={successMessage}>
      <Card>
        <BalanceSummary reservation={reservation} />
      </Card>
      <Card>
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
        <ChipField
          control={control}
          name="method"
          label={t('payments.method')}
          options={PAYMENT_METHODS.map((value) => ({
            value,
            label: t(`payments.methods.${value}`),
          }))}
        />
        <DateField
          control={control}
          name="date"
          label={t('payments.date')}
          today={today}
          maxDate={today}
        />
      </Card>
    </SaveForm>
  );
}
