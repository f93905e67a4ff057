import { useTranslation } from 'react-i18next';

import { Card, Notice, PasswordField } from '../../../components';
import { NewPasswordField } from '../../auth/components/NewPasswordField';
import { AccountFormScreen } from '../components/AccountFormScreen';
import { usePasswordChangeForm } from '../hooks/useAccountForms';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const mutationForm = usePasswordChangeForm();
  const { form, submitForm } = mutationForm;
  return (
    <AccountFormScreen
      title={t('account.password.title')}
      successMessage={t('account.password.done')}
      mutationForm={mutationForm}
    >
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('account.password.current')}
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword')}
          onSubmitEditing={submitForm}
        />
      </Card>
      <Notice tint="blue" message={t('auth.otherDevicesHint')} />
    </AccountFormScreen>
  );
}
