import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmailField, Notice, TextButton } from '../../../components';
import { usePreferencesStore } from '../../../stores/preferencesStore';
import { AuthFooter, AuthLayout } from '../components/AuthLayout';
import { CurrentPasswordField } from '../components/CurrentPasswordField';
import { InviteNotice } from '../components/InviteNotice';
import { JoinPropertyButton } from '../components/JoinPropertyButton';
import { SignInErrorNotice } from '../components/SignInErrorNotice';
import { useSignInForm } from '../hooks/useAuthForms';

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const invite = route.params;
  const { form, mutation, submitForm } = useSignInForm(invite);
  const { error } = mutation;

  return (
    <AuthLayout
      title={t('auth.signIn.title')}
      footer={
        <AuthFooter
          prompt={t('auth.signIn.switchPrompt')}
          actionLabel={t('auth.signIn.switchAction')}
          onPress={() =>
            invite ? navigation.replace('SignUp', invite) : navigation.navigate('SignUp')
          }
        />
      }
      onBack={invite && navigation.goBack}
    >
      <SignOutReasonNotice />
      {invite && <InviteNotice propertyName={invite.propertyName} />}
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <CurrentPasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
      <TextButton
        label={t('auth.forgotPassword.action')}
        isInline
        style={styles.forgotPassword}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
      <SignInErrorNotice
        error={error}
        wrongCredentialsMessage={t('auth.signIn.wrongCredentials')}
      />
      <Button
        label={error?.isUnreachable ? t('auth.signIn.retry') : t('auth.signIn.submit')}
        isLoading={mutation.isPending}
        onPress={submitForm}
      />
      {!invite && <JoinPropertyButton />}
    </AuthLayout>
  );
}

function SignOutReasonNotice() {
  const { t } = useTranslation();
  const reason = usePreferencesStore((state) => state.signOutReason);
  if (!reason) return null;
  return (
    <Notice
      tint="amber"
      title={t('auth.signedOut.title')}
      message={t([`auth.signedOut.reasons.${reason}`, 'errors.unauthorized'])}
    />
  );
}

const styles = StyleSheet.create({ forgotPassword: { alignSelf: 'flex-end' } });
