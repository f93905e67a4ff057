import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { unlockWithPassword } from '../../../services/auth';
import { signInSchema } from '../../auth/authSchemas';
import { CurrentPasswordField } from '../../auth/components/CurrentPasswordField';
import { SignInErrorNotice } from '../../auth/components/SignInErrorNotice';

export function PasswordUnlockForm({ email }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useMutationForm({
    schema: signInSchema,
    defaultValues: { email, password: '' },
    mutationFn: unlockWithPassword,
  });
  return (
    <>
      <CurrentPasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
      <SignInErrorNotice
        error={mutation.error}
        wrongCredentialsMessage={t('unlock.wrongPassword')}
      />
      <Button label={t('unlock.action')} isLoading={mutation.isPending} onPress={submitForm} />
    </>
  );
}
