import { useTranslation } from 'react-i18next';

import { confirmAction, showErrorToast, showSuccessToast } from '../../../components';
import { playSuccessHaptic } from '../../../device/haptics';
import { useWrite } from '../../../hooks/useWrite';
import { buildInviteResend, buildInviteRevocation } from '../../../queries/team';

export function useInviteActions(invite, onRevoked) {
  const { t } = useTranslation();
  const resendMutation = useWrite({
    ...buildInviteResend(invite.id),
    onSuccess: playSuccessHaptic,
  });
  const revokeMutation = useWrite({
    ...buildInviteRevocation(invite.id),
    onSuccess() {
      showSuccessToast(t('team.revoke.done'));
      onRevoked();
    },
    // The invite leaves the list, and its sheet with it, so a notice there would not be seen.
    onError(error) {
      if (error.code === 'not_found') showErrorToast(t('team.revoke.tooLate'));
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
