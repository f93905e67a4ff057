import { useTranslation } from 'react-i18next';

import { Button, EmailField, ErrorNotice, Text } from '../../../components';
import { AuthLayout } from '../components/AuthLayout';
import { useResetCodeRequestForm } from '../hooks/useAuthForms';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useResetCodeRequestForm(route.params.email);
  return (
    <AuthLayout title={t('auth.forgotPassword.title')} onBack={navigation.goBack}>
      <Text color="textSecondary">{t('auth.forgotPassword.message')}</Text>
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={mutation.error} />
      <Button
        label={t('auth.forgotPassword.submit')}
        isLoading={mutation.isPending}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
