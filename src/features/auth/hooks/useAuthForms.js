import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useUnansweredAttempts } from './useUnansweredAttempts';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { getLanguageCode } from '../../../i18n';
import { requestResetCode, resetPassword } from '../../../services/account';
import { signIn, signUp } from '../../../services/auth';
import { selectProperty } from '../../../stores/preferencesStore';
import {
  passwordResetSchema,
  resetCodeRequestSchema,
  signInSchema,
  signUpSchema,
} from '../authSchemas';

function selectInvitedProperty(invite) {
  if (invite) selectProperty(invite.propertyId);
}

/** `invite` is optional: an InvitePreview with its `inviteCode`, which the request accepts. */
export function useSignInForm(invite) {
  const isRetryRef = useRef(false);

  async function sendSignIn(values) {
    try {
      await signIn({ ...values, inviteCode: invite?.inviteCode }, { isRetry: isRetryRef.current });
    } catch (error) {
      if (error.isUnreachable) isRetryRef.current = true;
      throw error;
    }
  }

  return useMutationForm({
    schema: signInSchema,
    defaultValues: { email: invite?.email ?? '', password: '' },
    changesData: Boolean(invite),
    mutationFn: sendSignIn,
    onSuccess: () => selectInvitedProperty(invite),
  });
}

/** `invite` is as in `useSignInForm`. */
export function useSignUpForm(invite) {
  const inviteCode = invite?.inviteCode;
  const { sendAttempt, resumeSavedAttempt } = useUnansweredAttempts(
    (values) => signUp({ ...values, language: getLanguageCode(), inviteCode }),
    ({ email, password }) => ({ email, password, inviteCode }),
  );

  // Looks for the account first, because a changed `email` would create a second one.
  async function sendSignUp(values) {
    if (!(await resumeSavedAttempt(values))) await sendAttempt(values);
  }

  return useMutationForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: invite?.email ?? '', password: '' },
    mutationFn: sendSignUp,
    onSuccess: () => selectInvitedProperty(invite),
  });
}

export function useResetCodeRequestForm(initialEmail) {
  const navigation = useNavigation();
  return useMutationForm({
    schema: resetCodeRequestSchema,
    defaultValues: { email: initialEmail },
    mutationFn: requestResetCode,
    onSuccess: (_response, { email }) => navigation.navigate('ResetPassword', { email }),
  });
}

export function usePasswordResetForm(email) {
  const { sendAttempt, resumeSavedAttempt } = useUnansweredAttempts(
    (values) => resetPassword({ ...values, email }),
    ({ newPassword }) => ({ email, password: newPassword }),
  );

  // Sends the reset first, because a sign-in also succeeds if `newPassword` equals the old one.
  async function sendReset(values) {
    try {
      await sendAttempt(values);
    } catch (error) {
      if (error.isUnreachable || !(await resumeSavedAttempt(values))) throw error;
    }
  }

  return useMutationForm({
    schema: passwordResetSchema,
    defaultValues: { resetCode: '', newPassword: '' },
    mutationFn: sendReset,
  });
}
