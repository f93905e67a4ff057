import { useTranslation } from 'react-i18next';

import { Card, FormScreen, Notice, PasswordField, SaveForm } from '../../../components';
import { NewPasswordField } from '../../auth/components/NewPasswordField';
import { usePasswordChangeForm } from '../hooks/useAccountForms';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const mutationForm = usePasswordChangeForm();
  const { form, submitForm } = mutationForm;
  return (
    <FormScreen title={t('account.password.title')}>
      <SaveForm {...mutationForm} successMessage={t('account.password.done')}>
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
      </SaveForm>
    </FormScreen>
  );
}
