import { useTranslation } from 'react-i18next';

import { Card, CountryField, FieldRow, NativePickerField, TextField } from '../../../components';
import { DocumentKindField } from '../../registration/components/DocumentKindField';
import { DOCUMENT_TYPES } from '../guestForm';

export function DocumentFields({ control }) {
  const { t } = useTranslation();
  const typeOptions = DOCUMENT_TYPES.map((value) => ({
    value,
    label: t(`guests.documentType.${value}`),
  }));
  return (
    <Card title={t('guestForm.document')}>
      <FieldRow>
        <NativePickerField
          control={control}
          name="documentType"
          label={t('guestForm.documentType')}
          placeholder={t('guestForm.choose')}
          options={typeOptions}
        />
        <TextField
          control={control}
          name="documentNumber"
          label={t('guestForm.documentNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
        />
      </FieldRow>
      <DocumentKindField control={control} />
      <CountryField
        control={control}
        name="addressCountry"
        label={t('guestForm.addressCountry')}
        isOptional
      />
    </Card>
  );
}
