import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';

export function FacilityFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="facilityId"
        label={t('registration.facility.id')}
        hint={t('registration.facility.idHint')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="nextSerialNumber"
        label={t('registration.facility.nextSerialNumber')}
        hint={t('registration.facility.nextSerialNumberHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
    </>
  );
}
