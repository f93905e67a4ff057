import { useTranslation } from 'react-i18next';

import { Card, TextField } from '../../../components';
import { AccountFormScreen } from '../components/AccountFormScreen';
import { useNameChangeForm } from '../hooks/useAccountForms';

export function ChangeNameScreen() {
  const { t } = useTranslation();
  const mutationForm = useNameChangeForm();
  return (
    <AccountFormScreen
      title={t('account.name.title')}
      successMessage={t('account.name.done')}
      mutationForm={mutationForm}
    >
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
    </AccountFormScreen>
  );
}
