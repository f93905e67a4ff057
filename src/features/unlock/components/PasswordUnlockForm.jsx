import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Notice, PasswordField } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { unlockWithPassword } from '../../../services/auth';
import { signInSchema } from '../../auth/authSchemas';

export function PasswordUnlockForm({ email }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useMutationForm({
    schema: signInSchema,
    defaultValues: { email, password: '' },
    mutationFn: unlockWithPassword,
  });
  return (
    <>
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {mutation.error?.code === 'unauthorized' ? (
        <Notice message={t('unlock.wrongPassword')} />
      ) : (
        <ErrorNotice error={mutation.error} />
      )}
      <Button label={t('unlock.action')} isLoading={mutation.isPending} onPress={submitForm} />
    </>
  );
}
