import { useTranslation } from 'react-i18next';

import { Card, FormScreen, SaveForm, TextField } from '../../../components';
import { useNameChangeForm } from '../hooks/useAccountForms';

export function ChangeNameScreen() {
  const { t } = useTranslation();
  const mutationForm = useNameChangeForm();
  return (
    <FormScreen title={t('account.name.title')}>
      <SaveForm {...mutationForm} successMessage={t('account.name.done')}>
        <Card>
          <TextField
            control={mutationForm.form.control}
            name="displayName"
            label={t('auth.displayName')}
            hint={t('account.name.hint')}
            autoComplete="name"
            autoCapitalize="words"
            enterKeyHint="done"
            onSubmitEditing={mutationForm.submitForm}
          />
        </Card>
      </SaveForm>
    </FormScreen>
  );
}
