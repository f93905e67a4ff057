import { useTranslation } from 'react-i18next';

import { Button, EmailField, ErrorNotice, PrivacyPolicyLink, TextField } from '../../../components';
import { AuthFooter, AuthLayout } from '../components/AuthLayout';
import { InviteNotice } from '../components/InviteNotice';
import { JoinPropertyButton } from '../components/JoinPropertyButton';
import { NewPasswordField } from '../components/NewPasswordField';
import { useSignUpForm } from '../hooks/useAuthForms';

export function SignUpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const invite = route.params;
  const { form, mutation, submitForm } = useSignUpForm(invite);

  return (
    <AuthLayout
      title={t('auth.signUp.title')}
      footer={
        <AuthFooter
          prompt={t('auth.signUp.switchPrompt')}
          actionLabel={t('auth.signUp.switchAction')}
          onPress={() =>
            invite ? navigation.replace('SignIn', invite) : navigation.popTo('SignIn')
          }
        />
      }
      onBack={navigation.goBack}
    >
      {invite && <InviteNotice propertyName={invite.propertyName} />}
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
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={mutation.error} />
      <Button label={t('auth.signUp.submit')} isLoading={mutation.isPending} onPress={submitForm} />
      {mutation.error?.code === 'invite_required' && <JoinPropertyButton />}
      <PrivacyPolicyLink />
    </AuthLayout>
  );
}
