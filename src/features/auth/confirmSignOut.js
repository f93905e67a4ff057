import { confirmAction } from '../../components';
import { i18n } from '../../i18n';
import { signOut } from '../../services/auth';

export async function confirmSignOut() {
  const isConfirmed = await confirmAction({
    icon: 'logout',
    title: i18n.t('auth.signOut.title'),
    message: i18n.t('auth.signOut.message'),
    confirmLabel: i18n.t('auth.signOut.action'),
    isDestructive: true,
    isShownWhileLocked: true,
  });
  if (isConfirmed) await signOut();
}
