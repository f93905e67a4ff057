import { useTranslation } from 'react-i18next';

import { CountryField, EmailField, TextField } from '../../../components';

/** Autofill is off, because the phone would offer its owner's details instead of the guest's. */
export function ContactFields({ control, countryName }) {
  const { t } = useTranslation();
  return (
    <>
      <CountryField
        control={control}
        name={countryName}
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
    </>
  );
}
