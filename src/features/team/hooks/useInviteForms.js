import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { playSuccessHaptic } from '../../../device/haptics';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { buildInviteCreation } from '../../../queries/team';
import { previewInvite } from '../../../services/team';
import { useCurrentProperty } from '../../../session/currentProperty';
import { choiceSchema, createRequiredTextSchema, emailSchema } from '../../../utils/validation';

export function useNewInviteForm() {
  const propertyId = useCurrentProperty().id;
  return useMutationForm({
    schema: newInviteSchema,
    defaultValues: { email: '', role: 'staff' },
    ...buildInviteCreation(propertyId),
    onSuccess: playSuccessHaptic,
  });
}

/** Checks the code first, so that a mistyped one is reported beside its field. */
export function useInviteCodeForm() {
  const navigation = useNavigation();
  return useMutationForm({
    schema: inviteCodeSchema,
    defaultValues: { inviteCode: '' },
    changesData: false,
    mutationFn: ({ inviteCode }) => previewInvite(inviteCode),
    onSuccess: (_preview, { inviteCode }) => navigation.navigate('AcceptInvite', { inviteCode }),
  });
}

const newInviteSchema = z.object({ email: emailSchema, role: choiceSchema });

const inviteCodeSchema = z.object({ inviteCode: createRequiredTextSchema() });
