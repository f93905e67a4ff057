import { useTranslation } from 'react-i18next';

import { Button, EmailField, ErrorNotice, PasswordField, TextField } from '../../../components';
import { AuthFooter, AuthLayout } from '../components/AuthLayout';
import { useSignUpForm } from '../hooks/useAuthForms';

export function SignUpScreen({ navigation }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useSignUpForm();

  return (
    <AuthLayout
      title={t('auth.signUp.title')}
      footer={
        <AuthFooter
          prompt={t('auth.signUp.switchPrompt')}
          actionLabel={t('auth.signUp.switchAction')}
          onPress={() => navigation.popTo('SignIn')}
        />
      }
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.signUp.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={mutation.error} />
      <Button label={t('auth.signUp.submit')} isLoading={mutation.isPending} onPress={submitForm} />
    </AuthLayout>
  );
}
