import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirmAction, showSuccessToast } from '../../../components';
import { playSuccessHaptic } from '../../../device/haptics';
import { resendInvite, revokeInvite } from '../../../services/team';

export function useInviteActions(invite, onRevoked) {
  const { t } = useTranslation();
  const resendMutation = useMutation({
    mutationFn: () => resendInvite(invite.id),
    onSuccess: playSuccessHaptic,
  });
  const revokeMutation = useMutation({
    mutationFn: () => revokeInvite(invite.id),
    onSuccess() {
      showSuccessToast(t('team.revoke.done'));
      onRevoked();
    },
  });

  async function confirmRevocation() {
    const isConfirmed = await confirmAction({
      icon: 'email-remove-outline',
      title: t('team.revoke.title'),
      message: t('team.revoke.message', { email: invite.email }),
      confirmLabel: t('team.revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) revokeMutation.mutate();
  }

  return { resendMutation, revokeMutation, confirmRevocation };
}
