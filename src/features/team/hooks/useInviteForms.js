import { useNavigation } from '@react-navigation/native';

import { playSuccessHaptic } from '../../../device/haptics';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { createInvite, previewInvite } from '../../../services/team';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { inviteCodeSchema, newInviteSchema } from '../teamSchemas';

export function useNewInviteForm() {
  const propertyId = useCurrentProperty().id;
  return useMutationForm({
    schema: newInviteSchema,
    defaultValues: { email: '', role: 'staff' },
    mutationFn: (values, idempotencyKey) => createInvite({ ...values, propertyId }, idempotencyKey),
    onSuccess: playSuccessHaptic,
  });
}

/** Checks the code first, so that a mistyped one is reported beside its field. */
export function useInviteCodeForm() {
  const navigation = useNavigation();
  return useMutationForm({
    schema: inviteCodeSchema,
    defaultValues: { inviteCode: '' },
    mutationFn: ({ inviteCode }) => previewInvite(inviteCode),
    onSuccess: (_preview, { inviteCode }) => navigation.navigate('AcceptInvite', { inviteCode }),
  });
}
