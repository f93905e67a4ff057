import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CountryField, SelectField, TextField } from '../../../components';
import { getCountryName } from '../../../utils/countries';
import { joinDetails } from '../../../utils/text';
import { isRegistrationSetUp } from '../../registration/registrationStatus';
import { getCountryDefaults } from '../propertyDefaults';

function buildCurrencyOption({ code, name, symbol }) {
  return { value: code, label: name, description: joinDetails(code, symbol !== code && symbol) };
}

function buildTimeZoneOption({ id, city, countryCode }) {
  return { value: id, label: city, description: getCountryName(countryCode) };
}

function getCurrencyHint(t, { hasReservations }) {
  return hasReservations ? t('fieldErrors.currency_fixed') : t('property.currencyHint');
}

/** `savedProperty` is the PropertyDetail being edited. A new country leaves its currency alone. */
export function PropertyFields({ form, localeOptions, savedProperty }) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const currentCountryCode = useWatch({ control, name: 'countryCode' });
  const isCountryFixed = savedProperty && isRegistrationSetUp(savedProperty);

  function applyCountryDefaults(countryCode) {
    if (countryCode === currentCountryCode) return;
    const { currency, timeZone } = getCountryDefaults(localeOptions, countryCode);
    if (!savedProperty) setValue('currency', currency, { shouldValidate: currency !== null });
    setValue('timeZone', timeZone, { shouldValidate: timeZone !== null });
  }

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('property.name')}
        placeholder={t('property.namePlaceholder')}
        autoCapitalize="words"
      />
      <CountryField
        control={control}
        name="countryCode"
        label={t('property.country')}
        hint={isCountryFixed && t('fieldErrors.country_fixed')}
        disabled={isCountryFixed}
        onSelect={applyCountryDefaults}
      />
      <SelectField
        control={control}
        name="currency"
        label={t('property.currency')}
        placeholder={t('property.currencyPlaceholder')}
        hint={savedProperty && getCurrencyHint(t, savedProperty)}
        disabled={savedProperty?.hasReservations}
        options={localeOptions.currencies.map(buildCurrencyOption)}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t('property.timeZone')}
        placeholder={t('property.timeZonePlaceholder')}
        options={localeOptions.timeZones.map(buildTimeZoneOption)}
      />
    </>
  );
}
