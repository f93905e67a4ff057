import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from './SelectField';
import { buildCountryOption, listCountryOptions } from '../../utils/countries';

/** The value is an ISO 3166 alpha-2 code. With `isOptional`, the user can set it back to null. */
export function CountryField({ control, name, isOptional = false, ...props }) {
  const { t } = useTranslation();
  const countryCode = useWatch({ control, name });
  const selectedOptions = countryCode ? [buildCountryOption(countryCode)] : [];
  // Collating 250 names is slow, so the full list is built when the sheet opens.
  const [allOptions, setAllOptions] = useState(null);

  function buildAllOptions() {
    const emptyOptions = isOptional ? [{ value: null, label: t('countryField.none') }] : [];
    setAllOptions([...emptyOptions, ...listCountryOptions()]);
  }

  return (
    <SelectField
      control={control}
      name={name}
      options={allOptions ?? selectedOptions}
      placeholder={t('countryField.placeholder')}
      onOpen={buildAllOptions}
      {...props}
    />
  );
}
