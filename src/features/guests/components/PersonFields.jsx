import { useTranslation } from 'react-i18next';

import { BirthDateField } from './BirthDateField';
import { Card, CountryField, FieldRow, NativePickerField, TextField } from '../../../components';
import { SEXES } from '../guestForm';

// Autofill is off, because the phone would offer its owner's name instead of the guest's.
const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'off',
  enterKeyHint: 'next',
  submitBehavior: 'submit',
};

export function PersonFields({ form }) {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  return (
    <Card title={t('guestForm.person')}>
      <FieldRow>
        <TextField
          control={control}
          name="firstName"
          label={t('guestForm.firstName')}
          onSubmitEditing={() => setFocus('lastName')}
          {...NAME_INPUT_PROPS}
        />
        <TextField
          control={control}
          name="lastName"
          label={t('guestForm.lastName')}
          onSubmitEditing={() => setFocus('birthDate')}
          {...NAME_INPUT_PROPS}
        />
      </FieldRow>
      <FieldRow>
        <BirthDateField control={control} name="birthDate" label={t('guestForm.birthDate')} />
        <NativePickerField
          control={control}
          name="sex"
          label={t('guestForm.sex')}
          placeholder={t('guestForm.choose')}
          options={SEXES.map((value) => ({ value, label: t(`guests.sex.${value}`) }))}
        />
      </FieldRow>
      <CountryField control={control} name="nationality" label={t('guestForm.nationality')} />
    </Card>
  );
}
