import { useNavigation } from '@react-navigation/native';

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
  return useMutationForm({
    schema: signInSchema,
    defaultValues: { email: invite?.email ?? '', password: '' },
    changesData: false,
    mutationFn: (values) => signIn({ ...values, inviteCode: invite?.inviteCode }),
    onSuccess: () => selectInvitedProperty(invite),
  });
}

/** `invite` is as in `useSignInForm`. */
export function useSignUpForm(invite) {
  return useMutationForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: invite?.email ?? '', password: '' },
    mutationFn: (values) =>
      signUp({ ...values, language: getLanguageCode(), inviteCode: invite?.inviteCode }),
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
  return useMutationForm({
    schema: passwordResetSchema,
    defaultValues: { resetCode: '', newPassword: '' },
    mutationFn: (values) => resetPassword({ ...values, email }),
  });
}
