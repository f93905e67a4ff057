import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  AmountField,
  Card,
  DeleteButton,
  PercentageField,
  ReservationFormScreen,
  SaveForm,
  SegmentedControl,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useWrite } from '../../../hooks/useWrite';
import { buildBillPartUpdate } from '../../../queries/bills';
import { useReservationQuery } from '../../../queries/reservations';
import {
  formatAmountText,
  formatPercentageText,
  negateAmount,
  sumAmounts,
} from '../../../utils/amounts';
import { formatMoney } from '../../../utils/numberFormats';
import { percentageSchema, translateFieldError } from '../../../utils/validation';
import { ChangeNotice } from '../components/ChangeNotices';
import { createPositiveAmountSchema, noteSchema } from '../paymentForm';

const DISCOUNT_TYPES = ['pct', 'amount'];

function createDiscountSchema(currency, version) {
  const pctSchema = percentageSchema.refine(
    (pct) => pct > 0,
    translateFieldError('amountNotPositive'),
  );
  return z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('pct'), pct: pctSchema, reason: noteSchema }),
      z.object({
        type: z.literal('amount'),
        amount: createPositiveAmountSchema(currency),
        reason: noteSchema,
      }),
    ])
    .transform(({ pct, amount, reason }) => ({ version, pct, amount, reason }));
}

/** `line` is the bill's discount line, if it has one. */
function getDiscountValues(line) {
  return {
    type: line && !line.pct ? 'amount' : 'pct',
    pct: line?.pct ? formatPercentageText(line.pct) : '',
    amount: line ? formatAmountText(negateAmount(line.amount)) : '',
    reason: line?.description ?? '',
  };
}

export function DiscountFormScreen({ route }) {
  const { t } = useTranslation();
  const reservationQuery = useReservationQuery(route.params.reservationId);
  return (
    <ReservationFormScreen title={t('bill.lines.discount')} reservationQuery={reservationQuery}>
      {(reservation) => <DiscountForm reservation={reservation} />}
    </ReservationFormScreen>
  );
}

function DiscountForm({ reservation }) {
  const { t } = useTranslation();
  const { id, billLines, nightPrices, currency } = reservation;
  const latestLine = billLines.find(({ kind }) => kind === 'discount');
  const latestDiscount = formatMoney(negateAmount(latestLine?.amount ?? '0'), currency);
  const [line] = useState(latestLine);
  // A refetch must not raise `version`, or the save would replace a colleague's change unnoticed.
  const [version, setVersion] = useState(reservation.version);
  const write = {
    ...buildBillPartUpdate(id, 'discount'),
    onError({ code, details }) {
      if (code === 'version_conflict') setVersion(details.latestReservation.version);
    },
  };
  const mutationForm = useMutationForm({
    schema: createDiscountSchema(currency, version),
    defaultValues: getDiscountValues(line),
    ...write,
  });
  const removal = useWrite(write);
  const { control } = mutationForm.form;
  const { field: typeField } = useController({ control, name: 'type' });
  const fullPrice = formatMoney(sumAmounts(nightPrices), currency);
  const hint = t('bill.discount.hint', { amount: fullPrice });

  return (
    <SaveForm
      {...mutationForm}
      successMessage={t('bill.discount.saved')}
      isDeleted={removal.isSuccess}
    >
      <ChangeNotice
        value={latestDiscount}
        message={t('bill.changes.discount', { amount: latestDiscount })}
        mutations={[mutationForm.mutation, removal]}
      />
      <Card>
        <SegmentedControl
          label={t('payments.kind')}
          options={DISCOUNT_TYPES.map((value) => ({
            value,
            label: t(`bill.discount.types.${value}`),
          }))}
          value={typeField.value}
          onChange={typeField.onChange}
        />
        {typeField.value === 'pct' ? (
          <PercentageField
            control={control}
            name="pct"
            label={t('bill.lines.discount')}
            hint={hint}
          />
        ) : (
          <AmountField
            control={control}
            name="amount"
            label={t('bill.lines.discount')}
            hint={hint}
            currency={currency}
          />
        )}
        <TextField
          control={control}
          name="reason"
          label={t('bill.reason')}
          placeholder={t('bill.discount.reasonPlaceholder')}
          hint={t('bill.discount.reasonHint')}
        />
      </Card>
      {line && (
        <DeleteButton
          label={t('bill.discount.remove')}
          question={t('bill.discount.removeQuestion')}
          message={t('bill.discount.removeMessage', { amount: fullPrice })}
          mutation={removal}
          body={{ version, amount: '0' }}
        />
      )}
    </SaveForm>
  );
}
