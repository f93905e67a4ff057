import { useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  Card,
  ChipField,
  DateField,
  DiscardGuard,
  FormLayout,
  SegmentedControl,
  showSuccessToast,
  SubmitFooter,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { createPayment } from '../../../services/payments';
import { useToday } from '../../properties/hooks/useToday';
import { ReservationFormScreen } from '../../reservations/components/ReservationFormScreen';
import { BalanceSummary } from '../components/BalanceSummary';
import { createPaymentSchema, getNewPaymentValues, PAYMENT_METHODS } from '../paymentForm';

const PAYMENT_KINDS = ['payment', 'refund'];

export function PaymentFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ReservationFormScreen
      title={t('payments.formTitle')}
      reservationId={route.params.reservationId}
    >
      {(reservation) => <PaymentForm reservation={reservation} />}
    </ReservationFormScreen>
  );
}

function PaymentForm({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { id: reservationId, currency } = reservation;
  const { form, mutation, submitForm } = useMutationForm({
    schema: createPaymentSchema(currency),
    defaultValues: getNewPaymentValues(reservation, today),
    mutationFn: (values, idempotencyKey) =>
      createPayment({ ...values, reservationId }, idempotencyKey),
  });
  const { control } = form;

  useAfterSuccess(mutation, (payment) => {
    showSuccessToast(t('payments.saved', { context: payment.kind }));
    navigation.goBack();
  });

  const footer = <SubmitFooter label={t('common.save')} mutation={mutation} onPress={submitForm} />;

  return (
    <FormLayout footer={footer}>
      <DiscardGuard control={control} isSaved={mutation.isSuccess} />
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
    </FormLayout>
  );
}
