import { useTranslation } from 'react-i18next';

import { Card, CountryField, EmailField, TextField } from '../../../../components';
import { MainGuestNameField } from '../../../guests/components/MainGuestNameField';

/** Autofill is off, because the phone would offer its owner's details instead of the guest's. */
export function MainGuestFields({ form, prefill }) {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <Card title={t('reservationForm.mainGuest')}>
      <MainGuestNameField
        form={form}
        prefill={prefill}
        label={t('reservationForm.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <CountryField
        control={control}
        name="guestCountry"
        label={t('reservationForm.country')}
        isOptional
      />
      <TextField
        control={control}
        name="phone"
        label={t('reservationForm.phone')}
        inputMode="tel"
        autoComplete="off"
      />
      <EmailField
        control={control}
        name="email"
        label={t('reservationForm.email')}
        autoComplete="off"
      />
    </Card>
  );
}
