import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from './SelectField';
import { listCountryOptions } from '../../utils/countries';

/** The value is an ISO 3166 alpha-2 code. With `isOptional`, the user can set it back to null. */
export function CountryField({ isOptional = false, ...props }) {
  const { t } = useTranslation();
  const options = useMemo(() => {
    const emptyOptions = isOptional ? [{ value: null, label: t('countryField.none') }] : [];
    return [...emptyOptions, ...listCountryOptions()];
  }, [isOptional, t]);
  return <SelectField options={options} placeholder={t('countryField.placeholder')} {...props} />;
}
