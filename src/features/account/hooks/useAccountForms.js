import { z } from 'zod';

import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildAccountUpdate, buildEmailChange } from '../../../queries/account';
import { changePassword, deleteAccount, requestEmailCode } from '../../../services/account';
import { useCurrentUser } from '../../../stores/sessionStore';
import { createRequiredTextSchema, emailSchema } from '../../../utils/validation';
import { mailedCodeSchema, newPasswordSchema, passwordSchema } from '../../auth/authSchemas';

const nameChangeSchema = z.object({ displayName: createRequiredTextSchema() });
const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
const emailCodeRequestSchema = z.object({ newEmail: emailSchema, currentPassword: passwordSchema });
const emailChangeSchema = z.object({ newEmail: emailSchema, emailCode: mailedCodeSchema });
const deletionSchema = z.object({ currentPassword: passwordSchema });

export function useNameChangeForm() {
  const { displayName } = useCurrentUser();
  return useMutationForm({
    schema: nameChangeSchema,
    defaultValues: { displayName },
    ...buildAccountUpdate(),
    requiresConnection: true,
  });
}

/** `onSent` gets the values of the request. */
export function useEmailCodeRequestForm(onSent) {
  return useMutationForm({
    schema: emailCodeRequestSchema,
    defaultValues: { newEmail: '', currentPassword: '' },
    mutationFn: requestEmailCode,
    onSuccess: (_response, values) => onSent(values),
    requiresConnection: true,
  });
}

export function useEmailChangeForm(newEmail) {
  return useMutationForm({
    schema: emailChangeSchema,
    defaultValues: { newEmail, emailCode: '' },
    ...buildEmailChange(),
    requiresConnection: true,
  });
}

export function usePasswordChangeForm() {
  return useMutationForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    mutationFn: changePassword,
    // After the first change, the form's `currentPassword` is no longer valid.
    keepsFirstResult: () => true,
    requiresConnection: true,
  });
}

export function useAccountDeletionForm() {
  return useMutationForm({
    schema: deletionSchema,
    defaultValues: { currentPassword: '' },
    mutationFn: deleteAccount,
  });
}
