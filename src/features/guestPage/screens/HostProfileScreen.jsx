import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Card,
  FormScreen,
  FormSkeleton,
  IconTile,
  ListCard,
  ListRow,
  QueryContent,
  SaveForm,
  Text,
  TextField,
} from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildHostProfileUpdate, useHostProfileQuery } from '../../../queries/guestPage';
import { usePropertyId } from '../../../stores/currentPropertyContext';
import { createTextSchema, translateFieldError } from '../../../utils/validation';
import { BrandColorCard, HEX_COLOR_PATTERN, normalizeHexColor } from '../components/BrandColorCard';

const profileSchema = z.object({
  brandColor: createTextSchema()
    .regex(HEX_COLOR_PATTERN, translateFieldError('invalidColor'))
    .transform(normalizeHexColor),
  address: createTextSchema(200),
  directions: createTextSchema(2000),
  phone: createTextSchema(40),
});

/** What guest pages, messages and PDFs say about the property. */
export function HostProfileScreen() {
  const { t } = useTranslation();
  return (
    <FormScreen title={t('hostProfile.title')}>
      <QueryContent
        query={useHostProfileQuery()}
        skeleton={<FormSkeleton cardCount={2} fieldCount={3} />}
      >
        {(profile) => <HostProfileForm profile={profile} />}
      </QueryContent>
    </FormScreen>
  );
}

function HostProfileForm({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutationForm = useMutationForm({
    schema: profileSchema,
    defaultValues: profile,
    ...buildHostProfileUpdate(usePropertyId()),
  });
  const { control } = mutationForm.form;
  return (
    <SaveForm {...mutationForm} successMessage={t('hostProfile.saved')}>
      <Text variant="secondary" color="textSecondary">
        {t('hostProfile.introduction')}
      </Text>
      <BrandColorCard control={control} storedColor={profile.brandColor} />
      <Card title={t('hostProfile.contact')}>
        <TextField
          control={control}
          name="phone"
          label={t('hostProfile.phone')}
          hint={t('hostProfile.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
        />
        <TextField
          control={control}
          name="address"
          label={t('hostProfile.address')}
          hint={t('hostProfile.addressHint')}
          autoComplete="street-address"
        />
        <TextField
          control={control}
          name="directions"
          label={t('hostProfile.directions')}
          hint={t('hostProfile.directionsHint')}
          multiline
        />
      </Card>
      <ListCard>
        <ListRow
          leading={<IconTile icon="receipt-text-outline" />}
          title={t('hostProfile.billing')}
          subtitle={t('hostProfile.billingHint')}
          onPress={() => navigation.navigate('BillingProfile')}
        />
      </ListCard>
    </SaveForm>
  );
}
