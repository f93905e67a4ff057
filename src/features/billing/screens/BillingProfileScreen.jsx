import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  Button,
  Card,
  ErrorNotice,
  FormScreen,
  FormSkeleton,
  PercentageField,
  QueryContent,
  SaveForm,
  showToastForError,
  Text,
  TextButton,
  TextField,
} from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useWrite } from '../../../hooks/useWrite';
import {
  buildBillingProfileUpdate,
  buildLogoUpdate,
  useBillingProfileQuery,
} from '../../../queries/billDocuments';
import { useCurrentProperty } from '../../../session/currentProperty';
import { radii } from '../../../theme';
import { lightColors } from '../../../theme/colors';
import { formatPercentageText } from '../../../utils/amounts';
import { createTextSchema, percentageSchema } from '../../../utils/validation';
import { CompanyFields } from '../components/CompanyFields';
import { addressLineSchema } from '../paymentForm';

const COMPANY_FIELD_NAMES = { name: 'companyName', street: 'street', town: 'town', vatId: 'vatId' };

const profileSchema = z.object({
  companyName: addressLineSchema,
  street: addressLineSchema,
  town: addressLineSchema,
  vatId: addressLineSchema,
  iban: addressLineSchema,
  accommodationVatPct: percentageSchema,
  footer: createTextSchema(300),
});

/** What the property's PDFs say about it. */
export function BillingProfileScreen() {
  const { t } = useTranslation();
  const profileQuery = useBillingProfileQuery();
  return (
    <FormScreen title={t('billPdf.profile.title')}>
      <QueryContent query={profileQuery} skeleton={<FormSkeleton cardCount={2} fieldCount={4} />}>
        {(profile) => <BillingProfileForm profile={profile} />}
      </QueryContent>
    </FormScreen>
  );
}

function BillingProfileForm({ profile: { logoUri, ...profile } }) {
  const { t } = useTranslation();
  const mutationForm = useMutationForm({
    schema: profileSchema,
    defaultValues: {
      ...profile,
      accommodationVatPct: formatPercentageText(profile.accommodationVatPct),
    },
    ...buildBillingProfileUpdate(useCurrentProperty().id),
  });
  const { control } = mutationForm.form;
  return (
    <SaveForm {...mutationForm} successMessage={t('billPdf.profile.saved')}>
      <Card>
        <CompanyFields control={control} names={COMPANY_FIELD_NAMES} />
      </Card>
      <Card>
        <TextField
          control={control}
          name="iban"
          label={t('billPdf.profile.iban')}
          hint={t('billPdf.profile.ibanHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <PercentageField
          control={control}
          name="accommodationVatPct"
          label={t('billPdf.profile.vat')}
          hint={t('extras.vatHint')}
        />
        <TextField
          control={control}
          name="footer"
          label={t('billPdf.profile.footer')}
          hint={t('billPdf.profile.footerHint')}
          multiline
        />
      </Card>
      <LogoCard logoUri={logoUri} />
    </SaveForm>
  );
}

function LogoCard({ logoUri }) {
  const { t } = useTranslation();
  const { imagePicker } = useDeviceServices();
  const update = useWrite(buildLogoUpdate(useCurrentProperty().id));

  async function chooseLogo() {
    const file = await imagePicker.pickImage().catch(showToastForError);
    if (file) update.mutate(file);
  }

  return (
    <Card title={t('billPdf.profile.logo')}>
      {logoUri && (
        <Image
          accessible
          aria-label={t('billPdf.profile.logo')}
          source={{ uri: logoUri }}
          resizeMode="contain"
          style={styles.logo}
        />
      )}
      <Text variant="secondary" color="textSecondary">
        {t('billPdf.profile.logoHint')}
      </Text>
      <ErrorNotice error={update.error} />
      <Button
        icon="image-outline"
        label={t('billPdf.profile.chooseLogo')}
        variant="tinted"
        requiresConnection
        isLoading={update.isPending}
        onPress={chooseLogo}
      />
      {logoUri && (
        <TextButton
          label={t('billPdf.profile.removeLogo')}
          color="danger"
          requiresConnection
          disabled={update.isPending}
          onPress={() => update.mutate(null)}
        />
      )}
    </Card>
  );
}

// The logo is printed on white paper, whatever the theme.
const styles = StyleSheet.create({
  logo: { height: 72, borderRadius: radii.control, backgroundColor: lightColors.surface },
});
