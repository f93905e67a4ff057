import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, IconTile, Notice, Row, Text, TextButton } from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { unlockWithPassword } from '../../../services/auth';
import { unlockSession } from '../../../services/session';
import { signInSchema } from '../../auth/authSchemas';
import { AuthFooter, AuthLayout } from '../../auth/components/AuthLayout';
import { CurrentPasswordField } from '../../auth/components/CurrentPasswordField';
import { SignInErrorNotice } from '../../auth/components/SignInErrorNotice';
import { confirmSignOut } from '../../auth/confirmSignOut';
import { BIOMETRICS_ICON, showBiometricPrompt } from '../biometricPrompt';

/** Resolves to the reason of a failure, or to null after a success or a cancellation. */
async function unlockWithBiometrics(biometrics) {
  const outcome = await showBiometricPrompt(biometrics);
  if (outcome === 'success') await unlockSession();
  return ['success', 'cancelled'].includes(outcome) ? null : outcome;
}

/** Prompts as soon as it is shown. `email` names the locked account. */
export function UnlockScreen({ email }) {
  const { t } = useTranslation();
  const { biometrics } = useDeviceServices();
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const {
    mutate: startUnlock,
    data: failureReason,
    error,
    isPending,
  } = useMutation({
    mutationFn: () => unlockWithBiometrics(biometrics),
    onSuccess(reason) {
      if (reason) setIsPasswordShown(true);
    },
  });

  useEffect(() => {
    startUnlock();
  }, [startUnlock]);

  return (
    <AuthLayout
      title={t('unlock.title')}
      footer={
        <AuthFooter
          prompt={t('unlock.signOutPrompt')}
          actionLabel={t('auth.signOut.action')}
          onPress={confirmSignOut}
        />
      }
    >
      <Row gap="md">
        <IconTile icon="account-lock-outline" size={44} isRound />
        <Text variant="title" isSingleLine>
          {email}
        </Text>
      </Row>
      {failureReason && <Notice tint="amber" message={t(`unlock.failures.${failureReason}`)} />}
      <ErrorNotice error={error} />
      {isPasswordShown ? (
        <>
          <PasswordUnlockForm email={email} />
          <TextButton
            icon={BIOMETRICS_ICON}
            label={t('unlock.useBiometrics')}
            disabled={isPending}
            onPress={() => startUnlock()}
          />
        </>
      ) : (
        <>
          <Button
            icon={BIOMETRICS_ICON}
            label={t('unlock.action')}
            isLoading={isPending}
            onPress={() => startUnlock()}
          />
          <Button
            label={t('unlock.usePassword')}
            variant="tinted"
            onPress={() => setIsPasswordShown(true)}
          />
        </>
      )}
    </AuthLayout>
  );
}

function PasswordUnlockForm({ email }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useMutationForm({
    schema: signInSchema,
    defaultValues: { email, password: '' },
    changesData: false,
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
