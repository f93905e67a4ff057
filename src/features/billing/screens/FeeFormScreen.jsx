import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AmountField, Card, ReservationFormScreen, SaveForm, TextField } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildBillPartUpdate } from '../../../queries/bills';
import { useReservationQuery } from '../../../queries/reservations';
import { formatAmountText } from '../../../utils/amounts';
import { formatMoney } from '../../../utils/numberFormats';
import { createAmountSchema } from '../../../utils/validation';
import { BalanceSummary } from '../components/BalanceSummary';
import { ChangeNotice } from '../components/ChangeNotices';
import { noteSchema } from '../paymentForm';

/** Sets or changes the fee of a cancellation or a no-show. */
export function FeeFormScreen({ route }) {
  const { t } = useTranslation();
  const reservationQuery = useReservationQuery(route.params.reservationId);
  const title = t('bill.lines.fee', { context: reservationQuery.data?.status });
  return (
    <ReservationFormScreen title={title} reservationQuery={reservationQuery}>
      {(reservation) => <FeeForm reservation={reservation} />}
    </ReservationFormScreen>
  );
}

function FeeForm({ reservation }) {
  const { t } = useTranslation();
  const { id, billAmount, paidAmount, currency } = reservation;
  const hasFee = billAmount > 0;
  const proposedAmount = hasFee ? billAmount : paidAmount;
  const mutationForm = useMutationForm({
    schema: z.object({ feeAmount: createAmountSchema(currency), reason: noteSchema }),
    defaultValues: {
      feeAmount: proposedAmount > 0 ? formatAmountText(proposedAmount) : '',
      reason: '',
    },
    ...buildBillPartUpdate(id, 'fee'),
  });
  const { control } = mutationForm.form;
  return (
    <SaveForm {...mutationForm} successMessage={t('bill.fee.saved')}>
      <ChangeNotice
        value={billAmount}
        message={t('bill.changes.fee', { amount: formatMoney(billAmount, currency) })}
        mutations={[mutationForm.mutation]}
      />
      <Card>
        <BalanceSummary reservation={reservation} />
      </Card>
      <Card>
        <AmountField
          control={control}
          name="feeAmount"
          label={t('bill.fee.amount')}
          hint={t('bill.fee.hint')}
          currency={currency}
        />
        {hasFee && (
          <TextField
            control={control}
            name="reason"
            label={t('payments.correctionReason')}
            placeholder={t('payments.optional')}
          />
        )}
      </Card>
    </SaveForm>
  );
}
