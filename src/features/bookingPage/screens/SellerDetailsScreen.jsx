import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card, IconTile, ListCard, ListRow, SaveForm, Text, TextField } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useBillingProfileQuery } from '../../../queries/billDocuments';
import { buildBookingPageUpdate } from '../../../queries/bookingPage';
import { createTextSchema } from '../../../utils/validation';
import { PageFormScreen } from '../components/PageFormScreen';

const sellerSchema = z.object({
  registrationNumber: createTextSchema(70),
  registerDetails: createTextSchema(300),
});

export function SellerDetailsScreen() {
  const { t } = useTranslation();
  return (
    <PageFormScreen title={t('bookingPage.seller.title')}>
      {(page) => <SellerForm page={page} />}
    </PageFormScreen>
  );
}

function SellerForm({ page: { propertyId, registrationNumber, registerDetails } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: company } = useBillingProfileQuery();
  const mutationForm = useMutationForm({
    schema: sellerSchema,
    defaultValues: { registrationNumber, registerDetails },
    ...buildBookingPageUpdate(propertyId),
  });
  const { control } = mutationForm.form;
  const companyLines = [company?.companyName, company?.street, company?.town].filter(Boolean);
  return (
    <SaveForm {...mutationForm} successMessage={t('bookingPage.saved')}>
      <Text variant="secondary" color="textSecondary">
        {t('bookingPage.seller.hint')}
      </Text>
      <ListCard>
        <ListRow
          leading={<IconTile icon="domain" />}
          title={t('bookingPage.seller.company')}
          subtitle={companyLines.join(', ') || t('bookingPage.seller.companyHint')}
          onPress={() => navigation.navigate('BillingProfile')}
        />
      </ListCard>
      <Card>
        <TextField
          control={control}
          name="registrationNumber"
          label={t('bookingPage.seller.registrationNumber')}
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="registerDetails"
          label={t('bookingPage.seller.registerDetails')}
          hint={t('bookingPage.seller.registerDetailsHint')}
          multiline
        />
      </Card>
    </SaveForm>
  );
}
