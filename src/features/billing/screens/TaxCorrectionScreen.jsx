import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Card,
  FormScreen,
  FormSkeleton,
  ListCard,
  Notice,
  QueryContent,
  SaveForm,
  TextField,
  ValueRow,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildTaxCorrection, useTaxCorrectionQuery } from '../../../queries/bills';
import { formatMoney } from '../../../utils/numberFormats';
import { TAX_CURRENCY } from '../../registration/codeLists';
import { reasonSchema } from '../paymentForm';

const correctionSchema = z.object({ reason: reasonSchema });

/** Recalculates the tourist tax that check-out stored. */
export function TaxCorrectionScreen({ route }) {
  const { t } = useTranslation();
  const { reservationId } = route.params;
  const correctionQuery = useTaxCorrectionQuery(reservationId);
  return (
    <FormScreen title={t('bill.actions.taxCorrection')}>
      <QueryContent query={correctionQuery} skeleton={<FormSkeleton fieldCount={2} />}>
        {(correction) => (
          <TaxCorrectionForm reservationId={reservationId} correction={correction} />
        )}
      </QueryContent>
    </FormScreen>
  );
}

function TaxCorrectionForm({ reservationId, correction: { storedAmount, correctedAmount } }) {
  const { t } = useTranslation();
  const mutationForm = useMutationForm({
    schema: correctionSchema,
    defaultValues: { reason: '' },
    ...buildTaxCorrection(reservationId),
  });
  return (
    <SaveForm {...mutationForm} successMessage={t('bill.taxCorrection.saved')}>
      <ListCard>
        <ValueRow
          title={t('bill.taxCorrection.stored')}
          value={formatMoney(storedAmount, TAX_CURRENCY)}
        />
        <ValueRow
          title={t('bill.taxCorrection.corrected')}
          subtitle={t('bill.taxCorrection.correctedHint')}
          value={formatMoney(correctedAmount, TAX_CURRENCY)}
          isTotal
        />
      </ListCard>
      {storedAmount === correctedAmount && (
        <Notice tint="blue" message={t('bill.taxCorrection.unchanged')} />
      )}
      <Card>
        <TextField
          control={mutationForm.form.control}
          name="reason"
          label={t('bill.reason')}
          hint={t('bill.taxCorrection.reasonHint')}
        />
      </Card>
    </SaveForm>
  );
}
