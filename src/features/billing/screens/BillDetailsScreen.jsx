import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Card,
  FormScreen,
  FormSkeleton,
  QueryContent,
  SaveForm,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildBillDetailsUpdate, useBillDetailsQuery } from '../../../queries/billDocuments';
import { CompanyFields } from '../components/CompanyFields';
import { addressLineSchema } from '../paymentForm';

const PAYER_FIELD_NAMES = {
  name: 'payerName',
  street: 'payerStreet',
  town: 'payerTown',
  vatId: 'payerVatId',
};
const detailsSchema = z.object({}).catchall(addressLineSchema);

/** The company that pays a reservation, and the number of its tax invoice. */
export function BillDetailsScreen({ route }) {
  const { t } = useTranslation();
  const { reservationId } = route.params;
  const detailsQuery = useBillDetailsQuery(reservationId);
  return (
    <FormScreen title={t('billPdf.details.title')}>
      <QueryContent query={detailsQuery} skeleton={<FormSkeleton fieldCount={5} />}>
        {(details) => <BillDetailsForm reservationId={reservationId} details={details} />}
      </QueryContent>
    </FormScreen>
  );
}

function BillDetailsForm({ reservationId, details }) {
  const { t } = useTranslation();
  const mutationForm = useMutationForm({
    schema: detailsSchema,
    defaultValues: details,
    ...buildBillDetailsUpdate(reservationId),
  });
  const { control } = mutationForm.form;
  return (
    <SaveForm {...mutationForm} successMessage={t('billPdf.details.saved')}>
      <Card title={t('billPdf.details.payer')}>
        <CompanyFields
          control={control}
          names={PAYER_FIELD_NAMES}
          nameHint={t('billPdf.details.payerHint')}
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="invoiceNumber"
          label={t('billPdf.details.invoiceNumber')}
          hint={t('billPdf.details.invoiceNumberHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </SaveForm>
  );
}
