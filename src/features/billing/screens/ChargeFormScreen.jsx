import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  AmountField,
  Card,
  FieldRow,
  ReservationFormScreen,
  SaveForm,
  StepperField,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildChargeCreation } from '../../../queries/bills';
import { useReservationQuery } from '../../../queries/reservations';
import {
  choiceSchema,
  createAmountSchema,
  createRequiredTextSchema,
  percentageSchema,
} from '../../../utils/validation';
import { AccountingCard } from '../../extras/components/AccountingCard';

const MAX_QUANTITY = 999;

function createChargeSchema(currency) {
  return z.object({
    description: createRequiredTextSchema(),
    unitPrice: createAmountSchema(currency),
    quantity: z.number(),
    category: choiceSchema,
    vatPct: percentageSchema,
  });
}

/** Adds a charge that is not on the price list. */
export function ChargeFormScreen({ route }) {
  const { t } = useTranslation();
  const reservationQuery = useReservationQuery(route.params.reservationId);
  return (
    <ReservationFormScreen title={t('charges.otherItem')} reservationQuery={reservationQuery}>
      {(reservation) => <ChargeForm reservation={reservation} />}
    </ReservationFormScreen>
  );
}

function ChargeForm({ reservation: { id, currency } }) {
  const { t } = useTranslation();
  const mutationForm = useMutationForm({
    schema: createChargeSchema(currency),
    defaultValues: { description: '', unitPrice: '', quantity: 1, category: 'other', vatPct: '' },
    ...buildChargeCreation(id),
  });
  const { control, setFocus } = mutationForm.form;
  return (
    <SaveForm {...mutationForm} successMessage={t('charges.added')}>
      <Card>
        <TextField
          control={control}
          name="description"
          label={t('charges.description')}
          placeholder={t('charges.descriptionPlaceholder')}
          autoFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('unitPrice')}
        />
        <FieldRow>
          <AmountField
            control={control}
            name="unitPrice"
            label={t('extras.price')}
            currency={currency}
          />
          <StepperField
            control={control}
            name="quantity"
            label={t('charges.quantity')}
            min={1}
            max={MAX_QUANTITY}
          />
        </FieldRow>
      </Card>
      <AccountingCard control={control} />
    </SaveForm>
  );
}
