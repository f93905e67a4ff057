import { useTranslation } from 'react-i18next';

import { Button, EmailField, ErrorNotice, Notice, PasswordField } from '../../../components';
import { AuthFooter, AuthLayout } from '../components/AuthLayout';
import { useSignInForm } from '../hooks/useAuthForms';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useSignInForm();
  const { error } = mutation;

  return (
    <AuthLayout
      title={t('auth.signIn.title')}
      footer={
        <AuthFooter
          prompt={t('auth.signIn.switchPrompt')}
          actionLabel={t('auth.signIn.switchAction')}
          onPress={() => navigation.navigate('SignUp')}
        />
      }
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {error?.code === 'unauthorized' ? (
        <Notice message={t('auth.signIn.wrongCredentials')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button
        label={error?.isUnreachable ? t('auth.signIn.retry') : t('auth.signIn.submit')}
        isLoading={mutation.isPending}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
