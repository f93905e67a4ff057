import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, CountryField, FieldRow, NativePickerField, TextField } from '../../../components';
import { DocumentKindField } from '../../registration/components/DocumentKindField';
import { DOCUMENT_TYPES, hasDocument } from '../guestForm';

export function DocumentFields({ form }) {
  const { t } = useTranslation();
  const { control, clearErrors } = form;
  const [documentType, documentKind] = useWatch({
    control,
    name: ['documentType', 'documentKind'],
  });
  const needsNumber = hasDocument({ documentType, documentKind });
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
          hint={needsNumber ? undefined : t('registration.documentKind.optionalNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
        />
      </FieldRow>
      <DocumentKindField control={control} onSelect={() => clearErrors('documentNumber')} />
      <CountryField
        control={control}
        name="addressCountry"
        label={t('guestForm.addressCountry')}
        isOptional
      />
    </Card>
  );
}
