import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  confirmAction,
  Notice,
  NoticeButton,
  ReservationFormScreen,
  SaveForm,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { i18n } from '../../../i18n';
import { buildPaymentCorrection, buildPaymentCreation } from '../../../queries/payments';
import { useReservationQuery } from '../../../queries/reservations';
import { useToday } from '../../../session/useToday';
import { formatMoney } from '../../../utils/numberFormats';
import { BalanceSummary } from '../components/BalanceSummary';
import { ChangeNotice, mayHaveSaved, VoidNotice } from '../components/ChangeNotices';
import { DepositShortcuts } from '../components/DepositShortcuts';
import { PaymentFields } from '../components/PaymentFields';
import { createPaymentSchema, getCorrectionValues, getNewPaymentValues } from '../paymentForm';

/** Corrects the route parameter `payment`, or records a new one without it. */
export function PaymentFormScreen({ route }) {
  const { t } = useTranslation();
  const { reservationId, payment } = route.params;
  const reservationQuery = useReservationQuery(reservationId);
  const title = payment ? t('payments.correctionTitle') : t('payments.formTitle');
  return (
    <ReservationFormScreen title={title} reservationQuery={reservationQuery}>
      {(reservation) => <PaymentForm reservation={reservation} payment={payment} />}
    </ReservationFormScreen>
  );
}

function PaymentForm({ reservation, payment }) {
  const { t } = useTranslation();
  const today = useToday();
  const { id: reservationId, balance, currency, voidedPayments } = reservation;
  const voidedPayment = voidedPayments.find(({ id }) => id === payment?.id);
  const write = payment ? buildPaymentCorrection(payment.id) : buildPaymentCreation(reservationId);
  const mutationForm = useMutationForm({
    schema: createPaymentSchema(currency),
    defaultValues: payment ? getCorrectionValues(payment) : getNewPaymentValues(reservation, today),
    ...write,
    mutationFn: (values, key) =>
      sendWithOverpaymentConfirmation(
        { currency, isCorrection: Boolean(payment) },
        (allowOverpayment) => write.mutationFn({ ...values, allowOverpayment }, key),
      ),
  });
  const { form, mutation } = mutationForm;
  const { control } = form;
  const successMessage = t('payments.saved', { context: mutation.data?.kind });

  return (
    <SaveForm {...mutationForm} successMessage={successMessage}>
      {voidedPayment && !mayHaveSaved(mutation) && (
        <VoidNotice recordKind={payment.kind} record={voidedPayment} />
      )}
      {!payment && (
        <ChangeNotice value={balance} message={t('bill.changes.amount')} mutations={[mutation]} />
      )}
      {reservation.groupId && reservation.status === 'tentative' && (
        <GroupOptionNotice groupId={reservation.groupId} />
      )}
      <Card>
        <BalanceSummary reservation={reservation} />
      </Card>
      <Card>
        <PaymentFields form={form} currency={currency} channelKind={reservation.channelKind}>
          {!payment && <DepositShortcuts form={form} reservation={reservation} fillsNote />}
        </PaymentFields>
        {payment && (
          <TextField
            control={control}
            name="reason"
            label={t('payments.correctionReason')}
            placeholder={t('payments.optional')}
            hint={t('payments.correctionHint')}
          />
        )}
      </Card>
    </SaveForm>
  );
}

/** The other options of the group would still expire after a payment on this one. */
function GroupOptionNotice({ groupId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice tint="amber" message={t('groups.memberPayment')}>
      <NoticeButton
        label={t('groups.payForAll')}
        color="amber"
        onPress={() => navigation.replace('GroupPayment', { groupId })}
      />
    </Notice>
  );
}

function describeUnpaidAmount(balance, currency) {
  return balance > 0
    ? i18n.t('payments.overpayment.message', { amount: formatMoney(balance, currency) })
    : i18n.t('payments.overpayment.alreadyPaid');
}

/** The server compares with the stored balance, which includes a colleague's latest payment. */
async function sendWithOverpaymentConfirmation({ currency, isCorrection }, sendPayment) {
  try {
    return await sendPayment(false);
  } catch (error) {
    if (error.code !== 'overpayment') throw error;
    const { balance, overpaidAmount } = error.details;
    const isConfirmed = await confirmAction({
      icon: 'cash-multiple',
      title: i18n.t('payments.overpayment.title', {
        amount: formatMoney(overpaidAmount, currency),
      }),
      message: isCorrection
        ? i18n.t('payments.overpayment.correction')
        : describeUnpaidAmount(balance, currency),
      confirmLabel: i18n.t('payments.overpayment.confirm'),
    });
    if (!isConfirmed) throw error;
    return sendPayment(true);
  }
}
