import { z } from 'zod';

import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildAccountUpdate } from '../../../queries/account';
import { changePassword, deleteAccount } from '../../../services/account';
import { useCurrentUser } from '../../../stores/sessionStore';
import { createRequiredTextSchema } from '../../../utils/validation';
import { newPasswordSchema, passwordSchema } from '../../auth/authSchemas';

const nameChangeSchema = z.object({ displayName: createRequiredTextSchema() });
const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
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

export function usePasswordChangeForm() {
  return useMutationForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    mutationFn: changePassword,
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
