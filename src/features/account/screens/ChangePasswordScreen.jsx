import { useTranslation } from 'react-i18next';

import { Card, FormScreen, Notice, SaveForm } from '../../../components';
import { CurrentPasswordField } from '../../auth/components/CurrentPasswordField';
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
          <CurrentPasswordField
            control={form.control}
            name="currentPassword"
            label={t('account.password.current')}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <NewPasswordField control={form.control} onSubmitEditing={submitForm} />
        </Card>
        <Notice tint="blue" message={t('auth.otherDevicesHint')} />
      </SaveForm>
    </FormScreen>
  );
}
