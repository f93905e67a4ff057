import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorNotice,
  showSuccessToast,
  showToastForError,
  Text,
} from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { requestResetCode } from '../../../services/account';
import { AuthFooter, AuthLayout } from '../components/AuthLayout';
import { MailedCodeField } from '../components/MailedCodeField';
import { NewPasswordField } from '../components/NewPasswordField';
import { usePasswordResetForm } from '../hooks/useAuthForms';

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { form, mutation, submitForm } = usePasswordResetForm(email);
  return (
    <AuthLayout
      title={t('auth.resetPassword.title')}
      footer={<ResendFooter email={email} />}
      onBack={navigation.goBack}
    >
      <Text color="textSecondary">{t('auth.resetPassword.message', { email })}</Text>
      <MailedCodeField
        control={form.control}
        name="resetCode"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} onSubmitEditing={submitForm} />
      <ErrorNotice error={mutation.error} />
      <Button
        label={t('auth.resetPassword.submit')}
        isLoading={mutation.isPending}
        onPress={submitForm}
      />
      <Text variant="caption" color="textMuted" isCentered>
        {t('auth.otherDevicesHint')}
      </Text>
    </AuthLayout>
  );
}

function ResendFooter({ email }) {
  const { t } = useTranslation();
  const mutation = useWrite({
    mutationFn: () => requestResetCode({ email }),
    onSuccess: () => showSuccessToast(t('auth.mailedCode.resent')),
    onError: showToastForError,
  });
  return (
    <AuthFooter
      prompt={t('auth.resetPassword.resendPrompt')}
      actionLabel={t('auth.mailedCode.resendAction')}
      disabled={mutation.isPending}
      onPress={() => mutation.mutate()}
    />
  );
}
